import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { currentUserQueryOptions } from '@/api/currentUser';
import type { RosterProfile } from '@/api/generated/api.schemas';
import { mockError, mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import { renderScreen } from '@test/render';

import { RosterProfileScreen, useEmergencyContactSync } from '.';
import { rosterKeys } from './hooks/rosterQueries';

const PROFILE: RosterProfile = {
  id: 'user-2',
  name: 'Daniel Okafor',
  role: 'agent',
  officeName: 'Lakes office',
  email: 'daniel@northlake.example',
  phone: '+16125550114',
  specialties: ['Condos'],
  licenseNumber: null,
  photoFileId: null,
  emergencyContact: { name: 'Alex Okafor', phone: '+16515550114' },
};

function SyncedProfileScreen() {
  useEmergencyContactSync();
  return <RosterProfileScreen />;
}

function renderProfile(profile = PROFILE) {
  const user = buildCurrentUser();
  user.brokerage.features.emergencyContacts = true;
  mockResponse('get', `/roster/${profile.id}`, profile);
  return renderScreen(<SyncedProfileScreen />, { user, routeParams: { memberId: profile.id } });
}

describe('roster profile', () => {
  it.each([
    ['Call', 'tel:+16125550114'],
    ['Text', 'sms:+16125550114'],
    ['Email', 'mailto:daniel@northlake.example'],
  ])('%s opens %s', async (label, url) => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderProfile();

    fireEvent.press(await screen.findByRole('button', { name: `${label} Daniel Okafor` }));

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  it('clears the cached emergency contact when the feature is turned off', async () => {
    const { queryClient } = renderProfile();
    await screen.findByText('Alex Okafor');

    act(() => void queryClient.setQueryData(currentUserQueryOptions.queryKey, buildCurrentUser()));

    await waitFor(() => expect(screen.queryByText('Alex Okafor')).not.toBeOnTheScreen());
    expect(
      queryClient.getQueryData<RosterProfile>(rosterKeys.profile('user-2'))?.emergencyContact,
    ).toBeNull();
  });

  it('has no referral button on the member’s own profile', async () => {
    renderProfile({ ...PROFILE, id: 'user-1' });
    await screen.findByText('Daniel Okafor');

    expect(screen.queryByRole('button', { name: 'Refer a client' })).not.toBeOnTheScreen();
  });

  it('shows the server’s error and keeps the referral’s input', async () => {
    mockError('post', '/roster/user-2/referrals', 422, 'validation_failed', {
      clientPhone: 'Add a phone number or an email.',
    });
    renderProfile();
    fireEvent.press(await screen.findByRole('button', { name: 'Refer a client' }));
    fireEvent.changeText(screen.getByLabelText('Client’s name'), 'June Takahashi');

    fireEvent.press(screen.getByRole('button', { name: 'Send referral' }));

    expect(await screen.findByText('Add a phone number or an email.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('June Takahashi')).toBeOnTheScreen();
  });
});
