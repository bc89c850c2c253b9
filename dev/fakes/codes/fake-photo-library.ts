import { encode } from 'fast-png';

import { decodeGrayPng } from '../../../src/features/codes/domain/gray-image';
import { createQrCode } from '../../../src/features/codes/domain/qr-code';
import { encodeQrPng } from '../../../src/features/codes/domain/qr-png';
import type { FileSystem } from '../../../src/ports/file-system';
import type { PhotoLibrary, PickedImage } from '../../../src/ports/photo-library';
import type { FakePermissionManager } from '../fake-permission-manager';
import { downscaleImage } from './downscale-image';
import { SAMPLE_SCANS } from './sample-scans';

export interface FakePhoto {
  name: string;
  readPng(): Uint8Array;
}

function encodeBlankPng(): Uint8Array {
  return encode({ width: 64, height: 64, channels: 1, data: new Uint8Array(64 * 64).fill(200) });
}

function createSamplePhotos(): FakePhoto[] {
  const codePhotos = Object.entries(SAMPLE_SCANS)
    .filter(([, { format }]) => format === 'qr')
    .map(([name, { content }]) => ({
      name,
      readPng() {
        const qrCode = createQrCode(content);
        return qrCode === null ? encodeBlankPng() : encodeQrPng(qrCode);
      },
    }));
  return [
    ...codePhotos,
    { name: 'noCode', readPng: encodeBlankPng },
    { name: 'damagedFile', readPng: () => Uint8Array.of(0) },
  ];
}

export function createFakePhotoLibrary(fileSystem: FileSystem, permission: FakePermissionManager) {
  function copyPhoto(photo: FakePhoto): PickedImage {
    library.temporaryCopyCount += 1;
    return {
      uri: `file:///cache/picker/${photo.name}`,
      async readAsPng(maxSizePx) {
        const { width, height, pixels } = downscaleImage(decodeGrayPng(photo.readPng()), maxSizePx);
        return encode({ width, height, channels: 1, data: pixels }, { zlib: { level: 0 } });
      },
      deleteCopy: () => void (library.temporaryCopyCount -= 1),
    };
  }

  const library = {
    photos: createSamplePhotos(),
    /** The photo that the user chooses in the picker. An unknown name cancels. */
    selectedName: 'link',
    temporaryCopyCount: 0,
    /** Adds `photo` and selects it. */
    addPhoto(photo: FakePhoto): void {
      library.photos = [...library.photos.filter(({ name }) => name !== photo.name), photo];
      library.selectedName = photo.name;
    },
    async pickImage(): Promise<PickedImage | null> {
      const photo = library.photos.find(({ name }) => name === library.selectedName);
      return photo === undefined ? null : copyPhoto(photo);
    },
    async saveImage(path: string): Promise<void> {
      if (permission.status !== 'granted') {
        throw new Error(`saveImage needs the permission granted, found ${permission.status}`);
      }
      const reader = await fileSystem.openReader(path);
      const pngBytes = await reader.readBytes(0, reader.sizeBytes);
      await reader.close();
      library.addPhoto({ name: path.slice(path.lastIndexOf('/') + 1), readPng: () => pngBytes });
    },
  };
  return library satisfies PhotoLibrary;
}
