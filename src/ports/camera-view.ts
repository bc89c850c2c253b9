import type { ComponentType } from 'react';

import type { ScannedCode } from '../lib/codes';

export interface CameraViewProps {
  isTorchOn: boolean;
  /** Runs several times a second for as long as a code is in view. */
  onDetectCode: (code: ScannedCode) => void;
  /** Runs when the camera cannot start. */
  onError: () => void;
}

/** The back camera's picture, filling its parent. Mount it only with `cameraPermission`. */
export type CameraView = ComponentType<CameraViewProps>;
