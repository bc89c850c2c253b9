import type { ScannedCode } from '../../../src/lib/codes';
import { createMutableValue } from '../../../src/lib/events';

export type FakeCamera = ReturnType<typeof createFakeCamera>;

/** What the fake `CameraView` sees. */
export function createFakeCamera() {
  return {
    codeInView: createMutableValue<ScannedCode | null>(null),
    /** False makes the camera fail to start, as when another app holds it. */
    isAvailable: createMutableValue(true),
  };
}
