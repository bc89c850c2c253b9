import { useRef } from 'react';

import type { QrCode } from '../domain/qr-code';
import { encodeQrPng } from '../domain/qr-png';
import { useCodesService } from './use-codes-service';

type ExportOutcome = 'pngSaved' | 'pngShared' | 'pngDenied' | 'pngFailed';

/** Returns a function that saves or shares a code. It resolves with null during another export. */
export function usePngExport() {
  const codes = useCodesService();
  const isExportingRef = useRef(false);

  async function sendPng(pngBytes: Uint8Array, target: 'photos' | 'share'): Promise<ExportOutcome> {
    if (target === 'share') {
      await codes.sharePng(pngBytes);
      return 'pngShared';
    }
    return (await codes.savePng(pngBytes)) === 'saved' ? 'pngSaved' : 'pngDenied';
  }

  return async (qrCode: QrCode, target: 'photos' | 'share'): Promise<ExportOutcome | null> => {
    if (isExportingRef.current) {
      return null;
    }
    isExportingRef.current = true;
    try {
      return await sendPng(encodeQrPng(qrCode), target);
    } catch {
      return 'pngFailed';
    } finally {
      isExportingRef.current = false;
    }
  };
}
