import type {
  AmendmentDetail,
  ContractOverview,
  ReceivedOfferDetail,
  ReceivedOfferOverview,
  TransactionContext,
} from '@/api/generated/api.schemas';

const LISTING: TransactionContext = {
  id: 'transaction-1',
  address: '26 Birch Hollow Road',
  stateCode: 'MN',
  timezone: 'America/Chicago',
  side: 'seller',
  status: 'listing',
  priceCents: 495_000_00,
};

export function buildReceivedOffer(
  buyerName: string,
  overrides: Partial<ReceivedOfferDetail> = {},
  terms: Partial<ReceivedOfferDetail['terms']> = {},
): ReceivedOfferDetail {
  return {
    id: `offer-${buyerName}`,
    status: 'pending',
    isExpired: false,
    buyerLabel: buyerName,
    financingLabel: 'Cash',
    termLines: [],
    deductions: [],
    netCents: 487_500_00,
    warnings: [],
    documentId: null,
    createdAt: '2027-01-11T15:00:00Z',
    terms: {
      buyerNames: [buyerName],
      agentName: null,
      agentBrokerageName: null,
      agentEmail: null,
      agentPhone: null,
      priceCents: 500_000_00,
      sellerConcessionCents: null,
      compensationBasisPoints: 250,
      compensationCents: null,
      escalationIncrementCents: null,
      escalationCapCents: null,
      earnestCents: 5_000_00,
      earnestDayCount: 3,
      optionFeeCents: null,
      optionDayCount: null,
      financing: 'cash',
      otherFinancing: null,
      downPaymentBasisPoints: null,
      downPaymentCents: null,
      contingencyDayCounts: {
        inspection: 10,
        leadPaint: null,
        appraisal: null,
        financing: null,
        title: null,
        hoaReview: null,
        insurance: null,
        saleOfHome: null,
      },
      closeDate: '2027-02-26',
      possessionOn: null,
      expiresAt: null,
      additionalTerms: null,
      ...terms,
    },
    ...overrides,
  };
}

/** Compares every one of `offers`, with the first as the best. */
export function buildReceivedOfferOverview(
  offers: ReceivedOfferDetail[],
  transaction: Partial<TransactionContext> = {},
): ReceivedOfferOverview {
  const cells = offers.map(({ netCents }, index) => ({ text: `$${netCents / 100}`, isBest: index === 0 }));
  return {
    transaction: { ...LISTING, ...transaction },
    offers,
    comparison: {
      summary: 'The first offer nets the most.',
      netNote: 'Net is an estimate before prorated taxes.',
      offerIds: offers.map(({ id }) => id),
      sections: [
        { title: 'What the seller keeps', rows: [{ label: 'Estimated net', cells, isTotal: true }] },
      ],
    },
    sellerCosts: {
      listingFeeBasisPoints: null,
      closingCostBasisPoints: null,
      mortgagePayoffCents: null,
      otherCostCents: null,
    },
    isLeadPaintRegulated: false,
  };
}

export function buildAmendment(overrides: Partial<AmendmentDetail> = {}): AmendmentDetail {
  return {
    id: 'amendment-1',
    title: 'Amendment 1',
    status: 'unsigned',
    source: 'generated',
    signedOn: null,
    isContractEnded: false,
    pdfStatus: 'failed',
    fileId: null,
    mimeType: null,
    pageCount: null,
    createdAt: '2027-01-11T15:00:00Z',
    terms: {
      priceCents: 490_000_00,
      sellerConcessionCents: null,
      closeDate: null,
      possessionOn: null,
      deadlines: [],
      repairs: null,
      otherTerms: null,
      changes: [{ field: 'priceCents', label: 'Price', oldText: '$500,000', newText: '$490,000' }],
    },
    ...overrides,
  };
}

export function buildContractOverview(overrides: Partial<ContractOverview> = {}): ContractOverview {
  return {
    transaction: { ...LISTING, status: 'under_contract', priceCents: 500_000_00 },
    contract: {
      summary: '$500,000, closing February 26.',
      priceCents: 500_000_00,
      sellerConcessionCents: null,
      earnestCents: 5_000_00,
      acceptedOn: '2027-01-08',
      closeDate: '2027-02-26',
      possessionOn: null,
      termLines: [],
      amendableDeadlines: [{ id: 'deadline-1', title: 'Inspection ends', dueOn: '2027-01-18' }],
      mandatoryFormStateName: null,
    },
    amendments: [],
    terminations: [],
    backupOfferCount: 0,
    ...overrides,
  };
}
