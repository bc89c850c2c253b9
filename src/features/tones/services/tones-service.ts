import { createMutableValue } from '../../../lib/events';
import type { TonePorts } from '../../../ports/tone-ports';
import { isBundledTone, type ToneId } from '../domain/tones';

interface TonePreview {
  toneId: ToneId;
  status: 'playing' | 'failed';
}

export type TonesService = ReturnType<typeof createTonesService>;

export function createTonesService({ tonePlayer }: TonePorts) {
  const preview = createMutableValue<TonePreview | null>(null);

  function stopPreview(): void {
    tonePlayer.stopTone();
    preview.setValue(null);
  }

  /** Neither platform lets an app play its default sound, so `default` only stops the preview. */
  async function previewTone(toneId: ToneId): Promise<void> {
    stopPreview();
    if (!isBundledTone(toneId)) {
      return;
    }
    const startedPreview: TonePreview = { toneId, status: 'playing' };
    let result: TonePreview | null = null;
    preview.setValue(startedPreview);
    try {
      await tonePlayer.playTone(toneId);
    } catch {
      result = { toneId, status: 'failed' };
    }
    if (preview.getValue() === startedPreview) {
      preview.setValue(result);
    }
  }

  return { preview, previewTone, stopPreview };
}
