import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Image from 'lucide-react-native/icons/image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Column,
  SPACING,
  ThemeContext,
  createTheme,
  usePermission,
  useTheme,
  useUiPorts,
} from '../../../ui';
import { ResultSheet } from '../components/result-sheet';
import { ScannerFrame } from '../components/scanner-frame';
import { ScannerHeader } from '../components/scanner-header';
import { CameraOffNotice, ScanStatus } from '../components/scanner-status';
import { useCodesService } from '../hooks/use-codes-service';
import { useScanner } from '../hooks/use-scanner';

/** Keeps the frame above the result sheet. */
const SHEET_CLEARANCE = 268;

/** The viewfinder is dark in both themes; the result sheet follows the app's theme. */
export function ScannerScreen() {
  const { t } = useTranslation('codes');
  const { CameraView } = useUiPorts();
  const { direction } = useTheme();
  const darkTheme = useMemo(() => createTheme('dark', direction), [direction]);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const permission = usePermission(useCodesService().cameraPermission);
  const { state, handleDetection, pickImage, closeResult } = useScanner();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isCameraOn = permission.status === 'granted' && !hasCameraFailed;
  const isCameraOff = permission.status !== null && !isCameraOn;
  const cameraControls = {
    isTorchOn,
    onToggleTorch: () => setIsTorchOn(!isTorchOn),
    onPickImage: pickImage,
  };
  const safeAreaStyle = { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.lg };

  return (
    <View style={[styles.screen, { backgroundColor: darkTheme.colors.background }]}>
      <ThemeContext value={darkTheme}>
        {isFocused && <StatusBar style="light" />}
        {isFocused && isCameraOn && (
          <CameraView
            isTorchOn={isTorchOn}
            onDetectCode={handleDetection}
            onError={() => setHasCameraFailed(true)}
          />
        )}
        <View style={[styles.overlay, safeAreaStyle]}>
          <ScannerHeader cameraControls={isCameraOn ? cameraControls : null} />
          <View style={styles.frameArea}>
            <ScannerFrame isCameraOn={!isCameraOff} isContracted={state.name === 'result'} />
          </View>
          <Column
            gap={SPACING.md}
            justify={isCameraOn ? 'flex-start' : 'flex-end'}
            style={styles.statusArea}
          >
            <ScrollView style={styles.notices} contentContainerStyle={styles.noticeList}>
              <ScanStatus state={state} isCameraOn={isCameraOn} />
              {isCameraOff && (
                <CameraOffNotice
                  permission={permission}
                  onRetry={() => setHasCameraFailed(false)}
                />
              )}
            </ScrollView>
            {isCameraOff && (
              <Button
                variant="neutral"
                icon={Image}
                label={t('scanner.pickImage')}
                onPress={pickImage}
              />
            )}
          </Column>
        </View>
      </ThemeContext>
      {state.name === 'result' && (
        <ResultSheet
          code={state.code}
          record={state.record}
          detail={state.record === null ? t('result.notSaved') : t('result.saved')}
          onClose={closeResult}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  frameArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  statusArea: { flexShrink: 1, minHeight: SHEET_CLEARANCE, pointerEvents: 'box-none' },
  notices: { flexGrow: 0 },
  noticeList: { gap: SPACING.md },
});
