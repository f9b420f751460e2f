import { existsSync } from 'node:fs';

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import type { ManagedMember } from '@/api/generated/api.schemas';
import { getDevice } from '@/device';
import { mockError, mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import { renderScreen } from '@test/render';

import {
  AdminSettingsScreen,
  FeaturesScreen,
  HandoverScreen,
  IntegrationsScreen,
  MemberImportScreen,
  MemberScreen,
  SsoScreen,
} from '.';
import { ADMIN_LINKS } from './adminLinks';
import { SETUP_STEPS } from './components/SetupChecklist';

const admin = buildCurrentUser({ role: 'admin' });
const staff = buildCurrentUser({ role: 'staff' });
const routeParams = { memberId: 'user-2' };
const member: ManagedMember = {
  id: 'user-2',
  name: 'Theo Brandt',
  email: 'theo@northlake.example',
  phone: null,
  licenseNumber: null,
  role: 'agent',
  status: 'active',
  officeId: 'office-1',
  officeName: 'Lakes office',
  photoFileId: null,
  emergencyContact: null,
  lastSignedInAt: null,
};

// Every change refetches the signed-in member.
beforeEach(() => void mockResponse('get', '/me', admin));

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

it('has a route for every settings row and setup step', () => {
  const paths = [...ADMIN_LINKS, ...SETUP_STEPS].map(({ path }) => `src/app/(main)${path}`);

  expect(paths.filter((path) => !existsSync(`${path}.tsx`) && !existsSync(`${path}/index.tsx`))).toEqual([]);
});

it('shows staff no row that is for admins only', () => {
  renderScreen(<AdminSettingsScreen />, { user: staff });

  expect(screen.getByText('Offices')).toBeVisible();
  expect(screen.queryByText('Single sign-on')).toBeNull();
});

it('shows staff a member without the actions on their access', async () => {
  mockResponse('get', '/admin/members/user-2', member);

  renderScreen(<MemberScreen />, { user: staff, routeParams });

  expect(await screen.findByText('Theo Brandt')).toBeVisible();
  expect(screen.queryByText('Access')).toBeNull();
});

it('deactivates a member in favor of the chosen successor', async () => {
  mockResponse('get', '/admin/members/user-2', member);
  mockResponse('get', '/admin/members/user-2/account', {
    openWork: { transactionCount: 2, offerCount: 1, buyerAgreementCount: 0 },
  });
  mockResponse('get', '/admin/members', {
    items: [member, { ...member, id: 'user-3', name: 'Linh Nguyễn' }],
    nextCursor: null,
  });
  const requests = mockResponse('post', '/admin/members/user-2/deactivation', null);
  renderScreen(<HandoverScreen />, { user: admin, routeParams });

  await pressButton(/Linh Nguyễn/);
  await screen.findByText('Linh Nguyễn takes over 2 open transactions and 1 offer.');
  await pressButton('Deactivate and reassign');

  await waitFor(() => expect(requests[0]?.body).toEqual({ successorId: 'user-3' }));
});

describe('member import', () => {
  async function chooseFile() {
    const file = { uri: 'file:///roster.csv', name: 'roster.csv', mimeType: 'text/csv', sizeBytes: 100 };
    jest.mocked(getDevice().files.pickDocuments).mockResolvedValue({ status: 'picked', files: [file] });
    mockResponse('get', '/offices', { items: [admin.office], nextCursor: null });
    renderScreen(<MemberImportScreen />, { user: admin });
    await pressButton('Choose a file');
  }

  it('invites only the ready rows', async () => {
    const invitation = {
      name: 'Ann Lee',
      email: 'ann@northlake.example',
      officeId: 'office-1',
      role: 'agent',
    };
    mockResponse('post', '/admin/member-imports/preview', {
      ignoredColumns: [],
      rows: [
        {
          rowNumber: 2,
          name: 'Ann Lee',
          email: invitation.email,
          outcome: 'ready',
          problems: [],
          invitation,
        },
        {
          rowNumber: 3,
          name: 'Bo',
          email: '',
          outcome: 'invalid',
          problems: ['Email: Missing.'],
          invitation: null,
        },
      ],
    });
    const requests = mockResponse('post', '/admin/member-imports', { invitedCount: 1 });
    await chooseFile();

    await pressButton('Invite 1 person');

    await waitFor(() => expect(requests[0]?.body).toEqual({ invitations: [invitation] }));
  });

  it('says why a file cannot be used', async () => {
    mockError('post', '/admin/member-imports/preview', 422, 'validation_failed', {
      file: 'No row of headings was found.',
    });

    await chooseFile();

    expect(await screen.findByText('No row of headings was found.')).toBeVisible();
  });
});

it('puts a switch back when saving it fails', async () => {
  mockError('patch', '/admin/features', 500, 'internal_server_error');
  renderScreen(<FeaturesScreen />, { user: staff });

  fireEvent(screen.getByRole('switch', { name: 'Emergency contacts' }), 'valueChange', true);

  await waitFor(() => expect(toast.error).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Emergency contacts' })).not.toBeChecked());
});

it('counts an integration as failing only while its error is newer than its success', async () => {
  const report = { isConfigured: true, lastErrorAt: '2027-01-11T16:00:00Z', lastError: 'It didn’t answer.' };
  mockResponse('get', '/admin/integrations', {
    items: [
      { ...report, kind: 'mls', name: 'Northstar', lastSuccessAt: '2027-01-11T15:00:00Z' },
      { ...report, kind: 'email', name: 'Email', lastSuccessAt: '2027-01-11T17:00:00Z' },
    ],
  });

  renderScreen(<IntegrationsScreen />, { user: admin });

  expect(await screen.findByText('Northstar failed on the last try.')).toBeVisible();
});

it('offers a test, and not enforcement, for an untested provider', async () => {
  mockResponse('get', '/admin/sso', {
    isEnforced: false,
    connection: { protocol: 'oidc', testedAt: null, lastErrorAt: null },
  });

  renderScreen(<SsoScreen />, { user: admin });

  expect(await screen.findByRole('button', { name: 'Run a test sign-in' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Turn on for everyone' })).toBeNull();
});
