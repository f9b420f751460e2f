import { getDevice, type LocalFile } from '.';

// Android reports CSV files under several types.
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Resolves to `undefined` if no file is picked. */
export async function pickSpreadsheet(): Promise<LocalFile | undefined> {
  const result = await getDevice().files.pickDocuments({
    mimeTypes: SPREADSHEET_MIME_TYPES,
    multiple: false,
  });
  return result.status === 'picked' ? result.files[0] : undefined;
}
