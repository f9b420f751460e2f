import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { OfferDefaults } from '@/api/generated/api.schemas';
import { mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import { renderScreen } from '@test/render';

import { OfferDefaultsScreen } from './OfferDefaultsScreen';
import { PurchaseAgreementScreen } from './PurchaseAgreementScreen';

const DEFAULTS: OfferDefaults = {
  earnestBasisPoints: 100,
  earnestDayCount: 3,
  earnestHolder: 'the listing broker',
  optionFeeCents: 200_00,
  optionDayCount: 7,
  downPaymentBasisPoints: 2000,
  compensationBasisPoints: null,
  inspectionDayCount: 10,
  leadPaintDayCount: 10,
  appraisalDayCount: 17,
  financingDayCount: 25,
  titleDayCount: 20,
  hoaReviewDayCount: 10,
  insuranceDayCount: 10,
  saleOfHomeDayCount: 30,
  closingDayCount: 35,
  expiryDayCount: 1,
  expiryHour: 18,
};

it('saves one changed default of the chosen office and keeps the rest', async () => {
  const { office } = buildCurrentUser();
  mockResponse('get', '/offices', {
    items: [office, { ...office, id: 'office-2', name: 'Summit office' }],
    nextCursor: null,
  });
  mockResponse('get', '/offices/:id/offer-defaults', DEFAULTS);
  const requests = mockResponse('put', '/offices/office-2/offer-defaults', DEFAULTS);
  renderScreen(<OfferDefaultsScreen />);

  await userEvent.press(await screen.findByRole('radio', { name: 'Summit office' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Edit Money' }));
  fireEvent.changeText(screen.getByLabelText('Earnest money'), '1.5');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(requests[0]?.body).toEqual({ ...DEFAULTS, earnestBasisPoints: 150 }));
});

it('offers approval only after the agreement was opened', async () => {
  mockResponse('get', '/purchase-agreement', {
    wordingVersion: 1,
    pageCount: 6,
    approvedAt: null,
    approvedByName: null,
  });
  renderScreen(<PurchaseAgreementScreen />);
  const readButton = await screen.findByRole('button', { name: 'Read it to approve' });
  expect(screen.queryByRole('button', { name: 'Approve for offers' })).toBeNull();

  await userEvent.press(readButton);

  expect(screen.getByRole('button', { name: 'Approve for offers' })).toBeVisible();
});
