import type { ErrorMessages } from '@/api/errors';
import type {
  SignatureRequest,
  Signer,
  SignerPosition,
  SignerPositionKind,
  SignerRole,
} from '@/api/generated/api.schemas';
import type { TagProps } from '@/components/ui';
import { formatInstant } from '@/lib/dates';
import { joinWithAnd } from '@/lib/text';

const MAX_LISTED_PAGE_COUNT = 5;

export const SIGNATURE_ERROR_MESSAGES = {
  signature_subject_changed: 'The document or its signers have changed. Go back and start again.',
  signature_subject_unavailable: 'This can no longer be signed.',
  signature_request_open: 'Signatures have already been requested.',
  signature_request_closed: 'This request is no longer open.',
  signer_already_answered: 'This person has already answered.',
  already_signed: 'This has already been signed.',
  reminder_too_soon: 'A link went out in the last five minutes. Give it a moment to arrive.',
} satisfies ErrorMessages;

export const ROLE_LABELS: Record<SignerRole, string> = {
  buyer: 'Buyer',
  seller: 'Seller',
  agent: 'Agent',
  other: 'Contact',
};

export const KIND_LABELS: Record<SignerPositionKind, string> = {
  signature: 'Signature',
  initials: 'Initials',
  date: 'Date',
};

export function countSignatures(request: SignatureRequest): number {
  return request.signers.filter((signer) => signer.status === 'signed').length;
}

export function getRequestTag(request: SignatureRequest | null | undefined): TagProps | null {
  switch (request?.status) {
    case 'open':
    case 'finalizing':
      return { label: `${countSignatures(request)} of ${request.signers.length} signed`, tone: 'warning' };
    case 'completed':
      return { label: 'Signed', tone: 'positive' };
    case 'declined':
      return { label: 'Declined', tone: 'negative' };
    default:
      return null;
  }
}

export function describeSigner(signer: Signer, timezone: string): string {
  if (signer.answeredAt) {
    return `${signer.status === 'signed' ? 'Signed' : 'Declined'} ${formatInstant(signer.answeredAt, timezone)}`;
  }
  if (signer.isLinkExpired) return 'Their link has expired';
  if (signer.viewedAt) return `Opened ${formatInstant(signer.viewedAt, timezone)}`;
  if (signer.linkSentAt) return `Link sent ${formatInstant(signer.linkSentAt, timezone)}`;
  return 'Signs in person';
}

/** Returns `page 5`, `pages 2 and 5`, or `12 pages` when a list would be long. */
export function describePages(positions: readonly SignerPosition[]): string {
  const pageNumbers = [...new Set(positions.map(({ pageNumber }) => pageNumber))].sort((a, b) => a - b);
  if (pageNumbers.length > MAX_LISTED_PAGE_COUNT) return `${pageNumbers.length} pages`;
  return `${pageNumbers.length === 1 ? 'page' : 'pages'} ${joinWithAnd(pageNumbers.map(String))}`;
}
