import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getDevice, type LocalFile } from '@/device';

import { PDF_MIME_TYPE } from '../fileTexts';

// A letter page at over 200 pixels an inch.
const MAX_PHOTO_PIXELS = 2400;
const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];

export type FileSource = 'camera' | 'library' | 'files';

/** Photos, which become the pages of one document, or a single file. */
export interface FileSelection {
  source: FileSource;
  files: LocalFile[];
}

export function useFilePicker({ isPdfOnly }: { isPdfOnly: boolean }) {
  const [selection, setSelection] = useState<FileSelection | null>(null);
  const [deniedSource, setDeniedSource] = useState<FileSource | null>(null);

  async function pickFile() {
    const mimeTypes = isPdfOnly ? [PDF_MIME_TYPE] : [PDF_MIME_TYPE, ...IMAGE_MIME_TYPES];
    const result = await getDevice().files.pickDocuments({ mimeTypes, multiple: false });
    if (result.status === 'picked') setSelection({ source: 'files', files: result.files });
  }

  async function addPhotos(source: 'camera' | 'library') {
    const { takePhoto, pickPhotos, shrinkPhoto } = getDevice().files;
    const result = await (source === 'camera' ? takePhoto() : pickPhotos({ multiple: true }));
    if (result.status === 'denied') {
      setDeniedSource(source);
      if (!selection) await pickFile();
    }
    if (result.status !== 'picked') return;
    const files = [...(selection?.files ?? [])];
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const file of result.files) files.push(await shrinkPhoto(file, MAX_PHOTO_PIXELS));
    setSelection({ source, files });
  }

  const picking = useMutation({
    mutationFn: (source: FileSource) => (source === 'files' ? pickFile() : addPhotos(source)),
  });

  function removeFile(index: number) {
    const files = selection?.files.filter((_, otherIndex) => otherIndex !== index) ?? [];
    setSelection(selection && files.length > 0 ? { ...selection, files } : null);
  }

  return {
    selection,
    deniedSource,
    isPicking: picking.isPending,
    hasFailed: picking.isError,
    pickFrom: picking.mutate,
    removeFile,
  };
}

export type FilePicker = ReturnType<typeof useFilePicker>;
