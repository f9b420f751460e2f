import type { ErrorMessages } from '@/api/errors';
import type { StoredFile } from '@/api/generated/api.schemas';
import { formatCount } from '@/lib/text';

export const PDF_MIME_TYPE = 'application/pdf';
const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_BYTES = 25 * BYTES_PER_MEGABYTE;

const TOO_LARGE_MESSAGE = 'That’s more than 25 MB. Choose a smaller file, or split it in two.';

export const FILE_ERROR_MESSAGES = {
  file_empty: 'That file is empty. Download or save it again.',
  file_too_large: TOO_LARGE_MESSAGE,
  request_entity_too_large: TOO_LARGE_MESSAGE,
  file_type_unsupported: 'That isn’t a PDF, JPEG, PNG or HEIC file. Save it as a PDF first.',
  file_damaged: 'That file is damaged and can’t be opened. Ask for a new copy.',
  file_password_protected: 'That PDF is protected by a password. Ask for a copy without one.',
  file_too_many_pages: 'That’s too many pages. The limit is 500 in a PDF, or 30 photos.',
  file_too_many_pixels: 'That image is too large to open. Save it at a lower resolution.',
  file_not_an_image: 'Only photos can be combined. Add each PDF on its own.',
} satisfies ErrorMessages;

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / 1024)} KB`
    : `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** Returns `3 pages` or `Photo`. */
export function describeFile(file: Pick<StoredFile, 'mimeType' | 'pageCount'>): string {
  return file.mimeType === PDF_MIME_TYPE ? formatCount(file.pageCount, 'page') : 'Photo';
}

export function removeExtension(fileName: string): string {
  return fileName.replace(/\.(pdf|jpe?g|png|heic|heif)$/i, '');
}
