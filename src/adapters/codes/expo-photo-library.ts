import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset } from 'expo-media-library';

import type { PhotoLibrary } from '../../ports/photo-library';

function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}

async function writeScaledPng(uri: string, maxSizePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxSizePx, maxHeight: maxSizePx });
  try {
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release());
    return result.uri;
  } finally {
    context.release();
  }
}

async function readAsPng(uri: string, maxSizePx: number): Promise<Uint8Array> {
  const pngUri = await writeScaledPng(uri, maxSizePx);
  try {
    return await new File(pngUri).bytes();
  } finally {
    deleteFile(pngUri);
  }
}

export const expoPhotoLibrary: PhotoLibrary = {
  async pickImage() {
    // Both platforms return a copy in the app's cache directory, never the photo itself.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    const uri = assets?.[0]?.uri;
    if (uri === undefined) {
      return null;
    }
    return {
      uri,
      readAsPng: (maxSizePx) => readAsPng(uri, maxSizePx),
      deleteCopy: () => deleteFile(uri),
    };
  },
  async saveImage(path) {
    await Asset.create(`file://${path.split('/').map(encodeURIComponent).join('/')}`);
  },
};
