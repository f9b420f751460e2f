import type {
  SignatureRequest,
  SignatureSubject,
  Signer,
  SignerPosition,
  StoredFile,
  TransactionDocument,
} from '@/api/generated/api.schemas';

export function buildStoredFile(overrides: Partial<StoredFile> = {}): StoredFile {
  return { id: 'file-1', mimeType: 'application/pdf', sizeBytes: 48_000, pageCount: 3, ...overrides };
}

export function buildDocument(overrides: Partial<TransactionDocument> = {}): TransactionDocument {
  return {
    id: 'document-1',
    transactionId: 'transaction-1',
    name: 'Inspection report',
    file: buildStoredFile(),
    uploadedById: 'user-1',
    uploadedByName: 'Maya Olson',
    isRetained: false,
    archivedAt: null,
    createdAt: '2026-03-05T03:00:00Z',
    ...overrides,
  };
}

export function buildPosition(overrides: Partial<SignerPosition> = {}): SignerPosition {
  const box = { left: 0.1, top: 0.8, width: 0.3, height: 0.04 };
  return { kind: 'signature', signerRole: 'buyer', signerIndex: 0, pageNumber: 1, ...box, ...overrides };
}

export function buildSigner(overrides: Partial<Signer> = {}): Signer {
  return {
    id: 'signer-1',
    role: 'buyer',
    name: 'Linh Nguyễn',
    email: 'linh@example.com',
    method: 'in_person',
    status: 'pending',
    positions: [buildPosition()],
    linkSentAt: null,
    isLinkExpired: false,
    viewedAt: null,
    answeredAt: null,
    declineReason: null,
    ...overrides,
  };
}

export function buildSignatureRequest(overrides: Partial<SignatureRequest> = {}): SignatureRequest {
  return {
    id: 'request-1',
    subjectType: 'document',
    subjectId: 'document-1',
    title: 'Inspection report',
    timezone: 'America/Chicago',
    status: 'open',
    file: buildStoredFile(),
    isSignedElsewhere: false,
    signers: [buildSigner()],
    consentStatement: 'I agree to sign this document electronically.',
    consentDetails: 'You may sign on paper instead.',
    completedAt: null,
    ...overrides,
  };
}

export function buildSignatureSubject(overrides: Partial<SignatureSubject> = {}): SignatureSubject {
  return {
    title: 'Inspection report',
    file: buildStoredFile(),
    signers: [{ role: 'buyer', index: 0, name: 'Linh Nguyễn', email: 'linh@example.com', isRequired: true }],
    positions: [buildPosition()],
    unavailableReason: null,
    uploadOnlyReason: null,
    ...overrides,
  };
}
