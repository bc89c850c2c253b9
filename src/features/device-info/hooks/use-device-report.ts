import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { DeviceReport, SensorReadings } from '../../../ports/device-info-provider';
import { useDeviceInfoService } from './use-device-info-service';

const REFRESH_INTERVAL_MS = 5000;

/** Refreshes the report while the screen has focus. A failed refresh keeps the last report. */
export function useDeviceReport() {
  const deviceInfo = useDeviceInfoService();
  const [report, setReport] = useState<DeviceReport | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const refreshReport = useCallback(() => {
    deviceInfo.readReport().then(setReport, () => setHasFailed(true));
  }, [deviceInfo]);

  useFocusEffect(
    useCallback(() => {
      refreshReport();
      const timer = setInterval(refreshReport, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refreshReport]),
  );

  return { report, hasFailed, refreshReport };
}

/** Listens to the sensors only while the screen has focus. */
export function useSensorReadings(): SensorReadings {
  const deviceInfo = useDeviceInfoService();
  const [readings, setReadings] = useState<SensorReadings>({});
  useFocusEffect(useCallback(() => deviceInfo.subscribeToSensors(setReadings), [deviceInfo]));
  return readings;
}
