import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { FormDetail } from '@/api/generated/api.schemas';
import { mockError, mockResponse } from '@test/api';
import { buildFormDetail, buildQuestion } from '@test/factories/forms';
import { renderScreen } from '@test/render';

import { FormLibraryScreen } from './FormLibraryScreen';
import { FormMapperScreen } from './FormMapperScreen';
import { FormScreen } from './FormScreen';
import { FormSettingsScreen } from './FormSettingsScreen';
import { OfficeAnswersScreen } from './OfficeAnswersScreen';

const NO_SOURCE = { value: null, question: null, signer: null, continuedFieldId: null };
const PRICE_ASSIGNMENT = { ...NO_SOURCE, fieldId: '1:72,100', value: { name: 'price', option: null } };

function renderForm(element: ReactElement, detail: FormDetail = buildFormDetail()) {
  mockResponse('get', '/forms/form-1', detail);
  renderScreen(element, { routeParams: { formId: 'form-1' } });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('invites the first upload', async () => {
  mockResponse('get', '/forms', { items: [], nextCursor: null });
  renderScreen(<FormLibraryScreen />);

  expect(await screen.findByText('Write offers on your own forms')).toBeVisible();
});

it('says what is left to do before a form can be turned on', async () => {
  renderForm(<FormScreen />, buildFormDetail({ enablingObstacles: ['Check the preview.'] }));

  expect(await screen.findByText('Check the preview.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Turn on' })).toBeDisabled();
});

it('turns a finished form on', async () => {
  mockResponse('put', '/forms/form-1/enabled', buildFormDetail({}, { isEnabled: true }));
  renderForm(<FormScreen />);

  await pressButton('Turn on');

  expect(await screen.findByText('In use')).toBeVisible();
});

it('saves the typed states as a list', async () => {
  const requests = mockResponse('put', '/forms/form-1/settings', buildFormDetail());
  renderForm(<FormSettingsScreen />);

  fireEvent.changeText(await screen.findByLabelText('States'), 'mn, wi');
  await pressButton('Save');

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ applicability: { stateCodes: ['MN', 'WI'] } }),
  );
});

it('shows which other contract already applies', async () => {
  mockError('put', '/forms/form-1/settings', 422, 'validation_failed', {
    applicability: 'Old contract applies.',
  });
  renderForm(<FormSettingsScreen />);

  await pressButton('Save');

  expect(await screen.findByText('Old contract applies.')).toBeVisible();
});

it('moves on to the next empty field after a value is chosen', async () => {
  const requests = mockResponse(
    'put',
    '/forms/form-1/assignment',
    buildFormDetail({ assignments: [PRICE_ASSIGNMENT] }),
  );
  renderForm(<FormMapperScreen />);

  await pressButton('Next blank');
  await pressButton(/^Price/);

  expect(await screen.findByText('Checkbox 2 of 2')).toBeVisible();
  expect(requests[0]?.body).toEqual({ fieldId: '1:72,100', value: { name: 'price' } });
});

it('offers a checkbox only the values that have options', async () => {
  renderForm(<FormMapperScreen />, buildFormDetail({ assignments: [PRICE_ASSIGNMENT] }));

  await pressButton('Next blank');

  expect(screen.getByText('Has a well: Yes')).toBeVisible();
  expect(screen.queryByText('Price')).toBeNull();
});

it('stays on the field when its assignment fails', async () => {
  mockError('put', '/forms/form-1/assignment', 409, 'form_enabled');
  renderForm(<FormMapperScreen />);

  await pressButton('Next blank');
  await pressButton(/^Price/);

  expect(await screen.findByText('Turn this form off before you change how it’s filled.')).toBeVisible();
  expect(screen.getByText('Blank 1 of 2')).toBeVisible();
});

it('sends only the default answers that changed', async () => {
  const questions = [buildQuestion(), buildQuestion({ key: 'other', label: 'Other', answer: 'Saved' })];
  mockResponse('get', '/offices', { items: [], nextCursor: null });
  mockResponse('get', '/forms/form-1/offices/:officeId/answers', { formTitles: [], questions });
  const requests = mockResponse('patch', '/forms/form-1/offices/:officeId/answers', {});
  renderForm(<OfficeAnswersScreen />);

  await userEvent.press(await screen.findByText('Asked each time'));
  fireEvent.changeText(screen.getByLabelText('Where is the closing?'), 'Badger Title');
  await pressButton('Save');

  await waitFor(() => expect(requests[0]?.body).toEqual({ answers: { closing_location: 'Badger Title' } }));
});
