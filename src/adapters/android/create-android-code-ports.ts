import { scanFromURLAsync } from 'expo-camera';
import { Linking } from 'react-native';

import { CODE_FORMATS, type CodeFormat, type ScannedCode } from '../../lib/codes';
import type { CodePorts } from '../../ports/code-ports';
import { createSharedCodePorts } from '../codes/create-shared-code-ports';
import { expoPhotoLibrary } from '../codes/expo-photo-library';
import { intentContactEditor } from '../codes/intent-contact-editor';
import { findFirstCode } from '../codes/native-detection';
import { createExpoPermissionManager } from '../core/expo-permission-manager';

/** Despite its declared type, `scanFromURLAsync` returns ML Kit's `Barcode.FORMAT_*` constants. */
const FORMATS_BY_ML_KIT_CONSTANT: Record<string, CodeFormat> = {
  1: 'code128',
  2: 'code39',
  4: 'code93',
  8: 'codabar',
  16: 'datamatrix',
  32: 'ean13',
  64: 'ean8',
  128: 'itf14',
  256: 'qr',
  512: 'upc_a',
  1024: 'upc_e',
  2048: 'pdf417',
  4096: 'aztec',
};

async function scanImage(imageUri: string): Promise<ScannedCode | null> {
  const detections = await scanFromURLAsync(imageUri, [...CODE_FORMATS]);
  return findFirstCode(
    detections.map(({ type, data, raw }) => ({
      type: FORMATS_BY_ML_KIT_CONSTANT[type] ?? type,
      data,
      raw,
    })),
  );
}

export function createAndroidCodePorts(): CodePorts {
  // Since Android 10, an app adds its own images to MediaStore without a permission.
  const getGrantedPermission = async () => ({ granted: true, canAskAgain: true });
  return {
    ...createSharedCodePorts({ joinableSecurityTypes: ['none', 'wpa', 'wpa3'] }),
    contactEditor: intentContactEditor,
    imageScanner: { scanImage },
    linkOpener: { openUri: (uri) => Linking.openURL(uri) },
    photoLibrary: expoPhotoLibrary,
    photoSavePermission: createExpoPermissionManager({
      getPermission: getGrantedPermission,
      requestPermission: getGrantedPermission,
    }),
  };
}
