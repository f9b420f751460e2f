import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';

import type { FileServices, PickResult } from '../types';

declare global {
  // React Native's FormData streams a part from a file URI.
  interface FormData {
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

const JPEG_QUALITY = 0.8;

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function convertImageResult(result: ImagePicker.ImagePickerResult): PickResult {
  if (result.canceled) return { status: 'cancelled' };
  const files = result.assets.map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? 'Photo.jpg',
    mimeType: asset.mimeType ?? 'image/jpeg',
    sizeBytes: asset.fileSize ?? null,
  }));
  return { status: 'picked', files };
}

export const expoFileServices: FileServices = {
  async pickDocuments({ mimeTypes, multiple }) {
    const result = await DocumentPicker.getDocumentAsync({ type: mimeTypes, multiple });
    if (result.canceled) return { status: 'cancelled' };
    const files = result.assets.map((asset) => ({
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? null,
    }));
    return { status: 'picked', files };
  },

  // The system photo picker needs no permission.
  async pickPhotos({ multiple }) {
    return convertImageResult(
      await ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: multiple,
        orderedSelection: true,
      }),
    );
  },

  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? convertImageResult(await ImagePicker.launchCameraAsync()) : { status: 'denied' };
  },

  async shrinkPhoto(file, maxPixels) {
    const context = ImageManipulator.manipulate(file.uri);
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > maxPixels) {
      context.resize(width > height ? { width: maxPixels } : { height: maxPixels });
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return {
      uri,
      name: file.name.replace(/\.\w+$/, '.jpg'),
      mimeType: 'image/jpeg',
      sizeBytes: new File(uri).size,
    };
  },

  appendToFormData(formData, partName, file) {
    formData.append(partName, { uri: file.uri, name: file.name, type: file.mimeType });
    return Promise.resolve();
  },

  async shareDownload({ url, headers, fileName, mimeType }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, fileName.replace(/[\\/:*?"<>|#%]/g, ' '));
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },

  clearDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
