import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';

import barcodeDetectorModule from '../../../modules/barcode-detector';
import type { CodePorts } from '../../ports/code-ports';
import type { PickedImage } from '../../ports/photo-library';
import { createSharedCodePorts } from '../codes/create-shared-code-ports';
import { expoContactEditor } from '../codes/expo-contact-editor';
import { expoPhotoLibrary } from '../codes/expo-photo-library';
import { findFirstCode } from '../codes/native-detection';
import { createExpoPermissionManager } from '../core/expo-permission-manager';

const IS_WRITE_ONLY = true;
const PICKER_DISMISSAL_MS = 500;

/** The picker resolves while it is still closing, and iOS presents no modal until it has closed. */
async function pickImage(): Promise<PickedImage | null> {
  const image = await expoPhotoLibrary.pickImage();
  if (image !== null) {
    await new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
  }
  return image;
}

/** iOS has no handler for `geo:`, and Messages expects `&` before the body of an `sms:` URI. */
function toIosUri(uri: string): string {
  const [, position, label] = /^geo:([^?]+)\?q=\1(?:\((.*)\))?$/.exec(uri) ?? [];
  if (position !== undefined) {
    return `maps://?ll=${position}&q=${label ?? position}`;
  }
  return uri.replace(/^geo:[^?]*\?/, 'maps://?').replace(/^(sms:[^?]*)\?/, '$1&');
}

export function createIosCodePorts(): CodePorts {
  return {
    ...createSharedCodePorts({ joinableSecurityTypes: ['none', 'wpa', 'wpa3', 'wep'] }),
    contactEditor: expoContactEditor,
    imageScanner: {
      scanImage: async (uri) => findFirstCode(await barcodeDetectorModule.detectBarcodes(uri)),
    },
    linkOpener: { openUri: (uri) => Linking.openURL(toIosUri(uri)) },
    photoLibrary: { ...expoPhotoLibrary, pickImage },
    photoSavePermission: createExpoPermissionManager({
      getPermission: () => getPermissionsAsync(IS_WRITE_ONLY),
      requestPermission: () => requestPermissionsAsync(IS_WRITE_ONLY),
    }),
  };
}
