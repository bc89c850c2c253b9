import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import { CODE_FORMATS } from '../../lib/codes';
import type { CameraViewProps } from '../../ports/camera-view';
import { toScannedCode } from './native-detection';

const SCANNER_SETTINGS = { barcodeTypes: [...CODE_FORMATS] };

export function ExpoCameraView({ isTorchOn, onDetectCode, onError }: CameraViewProps) {
  return (
    <CameraView
      facing="back"
      mute
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={(detection) => {
        const code = toScannedCode(detection);
        if (code !== null) {
          onDetectCode(code);
        }
      }}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
