import type { BuyerAgreement } from '@/api/generated/api.schemas';

export function buildBuyerAgreement(overrides: Partial<BuyerAgreement> = {}): BuyerAgreement {
  return {
    id: 'agreement-1',
    owner: { id: 'user-1', name: 'Maya Olson' },
    status: 'unsigned',
    title: 'Buyer agreement, Jordan Reyes',
    buyers: [{ name: 'Jordan Reyes', email: null, phone: null }],
    buyerNames: 'Jordan Reyes',
    stateCode: 'MN',
    compensationBasisPoints: 250,
    compensationCents: null,
    startsOn: '2027-01-11',
    expiresOn: '2027-04-11',
    isExclusive: true,
    searchArea: null,
    protectionDayCount: 0,
    additionalTerms: null,
    formAnswers: {},
    file: null,
    isSummary: false,
    signedAt: null,
    cancelledAt: null,
    ...overrides,
  };
}
