import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { mockError, mockResponse } from '@test/api';
import { buildMlsConnection } from '@test/factories/listings';
import { renderScreen } from '@test/render';

import { DocumentRulesScreen } from './DocumentRulesScreen';
import { EditMlsConnectionScreen } from './MlsConnectionFormScreens';
import { MlsConnectionScreen } from './MlsConnectionScreen';

const CONNECTION_PATH = '/mls/connections/connection-1';
const ROUTE = { routeParams: { connectionId: 'connection-1' } };
const HOA_RULE = { title: 'HOA documents', kind: 'hoa', keywords: ['HOA'], isEnabled: true };

it('names what a failed connection test found', async () => {
  mockResponse('get', CONNECTION_PATH, buildMlsConnection());
  const failedConnection = buildMlsConnection({
    testedAt: '2027-01-11T16:00:00Z',
    testFailure: 'resource_not_found',
  });
  mockResponse('post', `${CONNECTION_PATH}/test`, failedConnection);
  renderScreen(<MlsConnectionScreen />, ROUTE);

  await userEvent.press(await screen.findByRole('button', { name: 'Test connection' }));

  expect(
    await screen.findByText('Enter the API’s base address, without /Property at the end.'),
  ).toBeVisible();
});

it('sends no client credentials after a change to a provider with a fixed token', async () => {
  const connection = buildMlsConnection({
    vendor: 'trestle',
    tokenUrl: 'https://mls.example/token',
    clientId: 'a',
  });
  mockResponse('get', CONNECTION_PATH, connection);
  const requests = mockResponse('put', CONNECTION_PATH, connection);
  renderScreen(<EditMlsConnectionScreen />, ROUTE);

  await userEvent.press(await screen.findByRole('radio', { name: 'Bridge' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ vendor: 'bridge', tokenUrl: null, clientId: null }),
  );
});

it('adds a rule before the others, with its phrases split', async () => {
  mockResponse('get', '/mls/document-rules', { rules: [HOA_RULE] });
  const requests = mockResponse('put', '/mls/document-rules', { rules: [] });
  renderScreen(<DocumentRulesScreen />);

  await userEvent.press(await screen.findByRole('button', { name: 'Add a rule' }));
  fireEvent.changeText(screen.getByLabelText('Document'), 'Survey');
  fireEvent.changeText(screen.getByLabelText('Phrases to look for'), 'survey, plat map,');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  const surveyRule = { title: 'Survey', kind: 'other', keywords: ['survey', 'plat map'], isEnabled: true };
  await waitFor(() => expect(requests[0]?.body).toEqual({ rules: [surveyRule, HOA_RULE] }));
});

it('restores a switch whose change was not saved', async () => {
  mockResponse('get', '/mls/document-rules', { rules: [HOA_RULE] });
  mockError('put', '/mls/document-rules', 500, 'internal_server_error');
  renderScreen(<DocumentRulesScreen />);

  fireEvent(await screen.findByLabelText('Require HOA documents'), 'valueChange', false);

  await waitFor(() => expect(toast.error).toHaveBeenCalled());
  expect(screen.getByLabelText('Require HOA documents')).toBeChecked();
});
