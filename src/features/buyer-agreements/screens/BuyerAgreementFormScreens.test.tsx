import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { mockError, mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import { buildBuyerAgreement } from '@test/factories/buyerAgreements';
import { buildQuestion } from '@test/factories/forms';
import { renderScreen } from '@test/render';

import { describeAgreement, getStatusTag } from '../agreementDisplay';
import { buildRenewalValues } from '../agreementForm';
import { EditBuyerAgreementScreen, NewBuyerAgreementScreen } from './BuyerAgreementFormScreens';

beforeEach(() => {
  mockResponse('get', '/me', buildCurrentUser());
});

beforeEach(() => {
  mockResponse('post', '/buyer-agreements/form-questions', { formTitles: [], questions: [] });
});

function renderNewAgreement() {
  renderScreen(<NewBuyerAgreementScreen />, { routeParams: { buyerNames: 'Jordan Reyes|Sam Reyes' } });
}

async function submitRate(rate: string) {
  fireEvent.changeText(screen.getByLabelText('Rate'), rate);
  await userEvent.press(screen.getByRole('button', { name: 'Create agreement' }));
}

it('sends the prefilled buyers and the rate in basis points', async () => {
  const requests = mockResponse('post', '/buyer-agreements', buildBuyerAgreement(), 201);
  renderNewAgreement();

  await submitRate('2.55');

  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/buyer-agreements/agreement-1'));
  expect(requests[0]?.body).toMatchObject({
    buyers: [{ name: 'Jordan Reyes' }, { name: 'Sam Reyes' }],
    compensationBasisPoints: 255,
    compensationCents: null,
  });
});

it('sends the answers to the questions of the state’s form', async () => {
  const questionnaire = { formTitles: ['Buyer Agency Agreement'], questions: [buildQuestion()] };
  mockResponse('post', '/buyer-agreements/form-questions', questionnaire);
  const requests = mockResponse('post', '/buyer-agreements', buildBuyerAgreement(), 201);
  renderNewAgreement();

  fireEvent.changeText(await screen.findByLabelText('Where is the closing?'), 'Badger Title');
  await submitRate('3');

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ formAnswers: { closing_location: 'Badger Title' } }),
  );
});

it('asks for the compensation and suggests none', async () => {
  renderNewAgreement();

  await userEvent.press(screen.getByRole('button', { name: 'Create agreement' }));

  expect(await screen.findByText('Enter the rate that you agreed on.')).toBeVisible();
});

it('updates the agreement that an attempt with a lost response created', async () => {
  mockError('post', '/buyer-agreements', 409, 'already_exists');
  const requests = mockResponse('put', '/buyer-agreements/:id', buildBuyerAgreement());
  renderNewAgreement();

  await submitRate('3');

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ compensationBasisPoints: 300 }));
});

it('drops the rate when an edit changes to a flat fee', async () => {
  mockResponse('get', '/buyer-agreements/agreement-1', buildBuyerAgreement());
  const requests = mockResponse('put', '/buyer-agreements/agreement-1', buildBuyerAgreement());
  renderScreen(<EditBuyerAgreementScreen />, { routeParams: { buyerAgreementId: 'agreement-1' } });

  await userEvent.press(await screen.findByRole('radio', { name: 'Flat fee' }));
  fireEvent.changeText(screen.getByLabelText('Fee'), '9500');
  await userEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ compensationBasisPoints: null, compensationCents: 9_500_00 }),
  );
});

it.each([
  ['signed', '2027-04-01', { startsOn: '2027-04-12', expiresOn: '2027-07-11' }],
  ['expired', '2027-05-01', { startsOn: '2027-05-01', expiresOn: '2027-07-30' }],
] as const)('renews a %s agreement without an overlap', (status, today, expectedTerm) => {
  expect(buildRenewalValues(buildBuyerAgreement({ status }), today)).toMatchObject(expectedTerm);
});

it.each([
  ['2027-03-27', 'Signed'],
  ['2027-03-28', 'Ends soon'],
])('on %s tags an agreement that ends April 11 as %s', (today, expectedLabel) => {
  expect(getStatusTag(buildBuyerAgreement({ status: 'signed' }), today).label).toBe(expectedLabel);
});

it('does not call an agreement in force before its first day', () => {
  expect(describeAgreement(buildBuyerAgreement({ status: 'signed' }), '2027-01-10')).toBe(
    'Signed. It starts on Monday, January 11.',
  );
});
