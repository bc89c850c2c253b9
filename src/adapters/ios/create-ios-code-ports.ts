import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';

import barcodeDetectorModule from '../../../modules/barcode-detector';
import type { CodePorts } from '../../ports/code-ports';
import { createSharedCodePorts } from '../codes/create-shared-code-ports';
import { findFirstCode } from '../codes/native-detection';
import { createExpoPermissionManager } from '../core/expo-permission-manager';

const IS_WRITE_ONLY = true;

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
    imageScanner: {
      scanImage: async (uri) => findFirstCode(await barcodeDetectorModule.detectBarcodes(uri)),
    },
    linkOpener: { openUri: (uri) => Linking.openURL(toIosUri(uri)) },
    photoSavePermission: createExpoPermissionManager({
      getPermission: () => getPermissionsAsync(IS_WRITE_ONLY),
      requestPermission: () => requestPermissionsAsync(IS_WRITE_ONLY),
    }),
  };
}
