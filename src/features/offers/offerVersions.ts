import type { OfferDetail, OfferVersionDetail } from '@/api/generated/api.schemas';
import { openFile } from '@/features/files';

export function findVersion(offer: OfferDetail, versionId: string | null | undefined) {
  return offer.versions.find((version) => version.id === versionId);
}

/** The buyers' latest version, while it has not gone to the seller. */
export function findUnsentVersion(offer: OfferDetail): OfferVersionDetail | undefined {
  const version = findVersion(offer, offer.sendableVersionId);
  return version?.exchangedAt ? undefined : version;
}

export function isPacketPending(offer: OfferDetail | undefined): boolean {
  return offer?.versions.at(-1)?.packetStatus === 'pending';
}

export function getVersionPath(version: OfferVersionDetail): string {
  return `/offer-versions/${version.id}`;
}

export function openVersionFile(version: OfferVersionDetail): void {
  const { title, fileId, mimeType, pageCount } = version;
  if (fileId && mimeType && pageCount) {
    openFile({ title, recordPath: getVersionPath(version), id: fileId, mimeType, pageCount });
  }
}
