import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getDevice } from '@/device';
import { mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import { renderScreen } from '@test/render';

import { ResourcesScreen } from './ResourcesScreen';

beforeEach(() => {
  const items = [
    { id: 'mls', title: 'MLS portal', url: 'https://www.mls.example/login', iconKey: 'home', sortOrder: 0 },
    { id: 'map', title: 'County map', url: 'https://county.example', iconKey: 'map', sortOrder: 1 },
  ];
  mockResponse('get', '/resources', { items, nextCursor: null });
});

it('opens a link in the in-app browser', async () => {
  renderScreen(<ResourcesScreen />);

  await userEvent.press(await screen.findByText('MLS portal'));

  expect(getDevice().browser.openPage).toHaveBeenCalledWith('https://www.mls.example/login');
});

it('lets staff move a link up', async () => {
  const requests = mockResponse('put', '/resources/order', {});
  renderScreen(<ResourcesScreen />, { user: buildCurrentUser({ role: 'staff' }) });
  await userEvent.press(await screen.findByLabelText('Edit links'));

  await userEvent.press(screen.getByLabelText('Move County map up'));

  await waitFor(() => expect(requests[0]?.body).toEqual({ resourceIds: ['map', 'mls'] }));
  await waitFor(() => expect(screen.getByLabelText('Move County map up')).toBeEnabled());
});
