import { useEffect, useEffectEvent } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { QrPreview } from '../../../src/features/codes/components/qr-preview';
import { createQrCode } from '../../../src/features/codes/domain/qr-code';
import type { ScannedCode } from '../../../src/lib/codes';
import type { CameraView, CameraViewProps } from '../../../src/ports/camera-view';
import { useObservableValue } from '../../../src/ui/hooks';
import type { FakeCamera } from './fake-camera';
import { SAMPLE_SCANS } from './sample-scans';

/** expo-camera repeats an unchanged detection at this interval. */
const DETECTION_INTERVAL_MS = 500;
const HINT = 'Preview camera: tap to hold up a sample code';
const SAMPLES: ScannedCode[] = Object.values(SAMPLE_SCANS);

function PrintedCode({ code }: { code: ScannedCode }) {
  const qrCode = code.format === 'qr' ? createQrCode(code.content) : null;
  if (qrCode !== null) {
    return <QrPreview qrCode={qrCode} size={180} label="Sample code" />;
  }
  // The bars only suggest a barcode; the fake reports the content without decoding them.
  const barWidths = [...code.content.repeat(2)].map((digit) => 1 + (digit.charCodeAt(0) % 4));
  return (
    <View style={styles.label}>
      {barWidths.map((width, index) => (
        <View key={index} style={[styles.bar, { width }]} />
      ))}
    </View>
  );
}

/** Shows and reports `camera.codeInView`. A tap holds up the next sample code. */
export function createFakeCameraView(camera: FakeCamera): CameraView {
  return function FakeCameraView({ isTorchOn, onDetectCode, onError }: CameraViewProps) {
    const code = useObservableValue(camera.codeInView);
    const isAvailable = useObservableValue(camera.isAvailable);
    const reportCode = useEffectEvent(onDetectCode);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      if (!isAvailable) {
        reportError();
      } else if (code !== null) {
        reportCode(code);
        const timer = setInterval(() => reportCode(code), DETECTION_INTERVAL_MS);
        return () => clearInterval(timer);
      }
      return undefined;
    }, [code, isAvailable]);

    function holdUpNextSample() {
      const index = SAMPLES.findIndex((sample) => sample === code);
      camera.codeInView.setValue(SAMPLES[(index + 1) % SAMPLES.length] ?? null);
    }

    return (
      <Pressable
        role="button"
        aria-label={isTorchOn ? `${HINT}, lit` : HINT}
        onPress={holdUpNextSample}
        style={[styles.picture, { backgroundColor: isTorchOn ? '#5E4A3D' : '#3B2C27' }]}
      >
        {code === null ? (
          <Text style={styles.hint}>{HINT}</Text>
        ) : (
          <View style={styles.tilted}>
            <PrintedCode code={code} />
          </View>
        )}
      </Pressable>
    );
  };
}

const styles = StyleSheet.create({
  picture: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 190,
  },
  hint: { width: 170, color: '#E5D8CF', textAlign: 'center' },
  tilted: { transform: [{ rotate: '-4deg' }] },
  label: { flexDirection: 'row', gap: 3, padding: 18, borderRadius: 10, backgroundColor: '#FFF' },
  bar: { height: 80, backgroundColor: '#251A1C' },
});
