import type { SignerPosition, SignerPositionKind, SubjectSigner } from '@/api/generated/api.schemas';
import type { PageSize } from '@/features/files';

// Fractions of the page's shorter side. On a letter page, a signature is about 2.4 by 0.35 inches.
const BOX_SIZES: Record<SignerPositionKind, PageSize> = {
  signature: { width: 0.28, height: 0.042 },
  initials: { width: 0.075, height: 0.036 },
  date: { width: 0.14, height: 0.036 },
};

export type SignerReference = Pick<SubjectSigner, 'role' | 'index' | 'name'>;

export interface PagePoint {
  x: number;
  y: number;
}

export function isPositionOf(position: SignerPosition, signer: SignerReference): boolean {
  return position.signerRole === signer.role && position.signerIndex === signer.index;
}

export function hasPlaceToSign(signer: SignerReference, positions: readonly SignerPosition[]): boolean {
  return positions.some((position) => isPositionOf(position, signer) && position.kind !== 'date');
}

/** Returns a position centred on `point`, which is in the units of `pageSize`. */
export function createPosition(
  kind: SignerPositionKind,
  signer: SignerReference,
  pageNumber: number,
  point: PagePoint,
  pageSize: PageSize,
): SignerPosition {
  const shorterSide = Math.min(pageSize.width, pageSize.height);
  const width = (BOX_SIZES[kind].width * shorterSide) / pageSize.width;
  const height = (BOX_SIZES[kind].height * shorterSide) / pageSize.height;
  const owner = { signerRole: signer.role, signerIndex: signer.index };
  return movePosition(
    { kind, ...owner, pageNumber, left: -width / 2, top: -height / 2, width, height },
    point,
    pageSize,
  );
}

/** Moves the position by `translation`, as far as the page's edges allow. */
export function movePosition(
  position: SignerPosition,
  translation: PagePoint,
  pageSize: PageSize,
): SignerPosition {
  const clamp = (value: number, max: number) => Math.min(Math.max(value, 0), max);
  return {
    ...position,
    left: clamp(position.left + translation.x / pageSize.width, 1 - position.width),
    top: clamp(position.top + translation.y / pageSize.height, 1 - position.height),
  };
}

/** Returns copies of `position` for the pages on which its signer has none of its kind. */
export function repeatOnEveryPage(
  position: SignerPosition,
  pageCount: number,
  existingPositions: readonly SignerPosition[],
): SignerPosition[] {
  const coveredPageNumbers = existingPositions
    .filter(
      ({ kind, signerRole, signerIndex }) =>
        kind === position.kind && signerRole === position.signerRole && signerIndex === position.signerIndex,
    )
    .map(({ pageNumber }) => pageNumber);
  return Array.from({ length: pageCount }, (_, index) => ({ ...position, pageNumber: index + 1 })).filter(
    ({ pageNumber }) => !coveredPageNumbers.includes(pageNumber),
  );
}
