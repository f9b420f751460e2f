import type { FileServices, PickResult } from '@/device';

function pickFiles(accept: string, multiple: boolean): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const files = Array.from(input.files ?? [], (file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        mimeType: file.type,
        sizeBytes: file.size,
      }));
      resolve({ status: 'picked', files });
    };
    input.click();
  });
}

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click();
}

export const browserFileServices: FileServices = {
  pickDocuments: ({ mimeTypes, multiple }) => pickFiles(mimeTypes.join(','), multiple),
  pickPhotos: ({ multiple }) => pickFiles('image/*', multiple),
  takePhoto: () =>
    localStorage.getItem('preview.cameraPermission') === 'denied'
      ? Promise.resolve({ status: 'denied' })
      : pickFiles('image/*', false),
  shrinkPhoto: (file) => Promise.resolve(file),
  async appendToFormData(formData, partName, file) {
    formData.append(partName, await (await fetch(file.uri)).blob(), file.name);
  },
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`download failed with status=${response.status}`);
    downloadBlob(await response.blob(), fileName);
  },
  clearDownloads: () => undefined,
};
