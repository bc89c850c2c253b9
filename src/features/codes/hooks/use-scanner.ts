import { useRef, useState } from 'react';

import type { ScannedCode } from '../../../lib/codes';
import { useUiPorts } from '../../../ui';
import type { CodeRecord, ScanInput } from '../domain/code-record';
import { createScanFilter } from '../domain/scan-filter';
import { scanImage } from '../services/scan-image';
import { useCodesService } from './use-codes-service';

export type ScannerState =
  | { name: 'scanning' | 'picking' | 'reading' | 'noCode' | 'unreadable' }
  /** `record` is null when the history could not be written. */
  | { name: 'result'; code: ScannedCode; record: CodeRecord | null };

const BUSY_STATES: ScannerState['name'][] = ['picking', 'reading', 'result'];

export function useScanner() {
  const { clock, haptics } = useUiPorts();
  const codes = useCodesService();
  const [state, setState] = useState<ScannerState>({ name: 'scanning' });
  const [scanFilter] = useState(createScanFilter);
  // Two detections can arrive before the next render.
  const isBusyRef = useRef(false);

  function enterState(nextState: ScannerState): void {
    isBusyRef.current = BUSY_STATES.includes(nextState.name);
    setState(nextState);
  }

  function showResult(code: ScannedCode, scanInput: ScanInput): void {
    haptics.playEffect('medium');
    try {
      enterState({ name: 'result', code, record: codes.history.addScannedCode(code, scanInput) });
    } catch {
      enterState({ name: 'result', code, record: null });
    }
  }

  function handleDetection(code: ScannedCode): void {
    const context = { nowMs: clock.getNowMs(), isBusy: isBusyRef.current };
    if (scanFilter.acceptDetection(code.content, context)) {
      showResult(code, 'camera');
    }
  }

  async function pickImage(): Promise<void> {
    if (isBusyRef.current) {
      return;
    }
    enterState({ name: 'picking' });
    try {
      const image = await codes.photoLibrary.pickImage();
      if (image === null) {
        enterState({ name: 'scanning' });
        return;
      }
      enterState({ name: 'reading' });
      const code = await scanImage(image, codes.imageScanner);
      if (code === null) {
        haptics.playEffect('error');
        enterState({ name: 'noCode' });
      } else {
        showResult(code, 'image');
      }
    } catch {
      enterState({ name: 'unreadable' });
    }
  }

  return { state, handleDetection, pickImage, closeResult: () => enterState({ name: 'scanning' }) };
}
