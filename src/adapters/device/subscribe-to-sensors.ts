import { AppState } from 'react-native';

import { deviceDetailsModule, type NativeSensorValues } from '../../../modules/device-details';
import type { Unsubscribe } from '../../lib/events';
import type { SensorReadings } from '../../ports/device-info-provider';

const POLL_INTERVAL_MS = 500;

function getMagnitude(values: number[] | undefined): number | undefined {
  return values && Math.hypot(...values.slice(0, 3));
}

function toReadings(values: NativeSensorValues): SensorReadings {
  return {
    accelerometer: getMagnitude(values.accelerometer),
    gyroscope: getMagnitude(values.gyroscope),
    magnetometer: getMagnitude(values.magnetometer),
    // Some drivers append vendor-specific values to a scalar.
    light: values.light?.[0],
    proximity: values.proximity?.[0],
    pressure: values.pressure?.[0],
  };
}

/** The native module has one set of listeners, so only one subscription may be active. */
export function subscribeToSensors(listener: (readings: SensorReadings) => void): Unsubscribe {
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function startPolling() {
    clearInterval(pollTimer);
    deviceDetailsModule.startSensors();
    pollTimer = setInterval(
      () => listener(toReadings(deviceDetailsModule.getSensorValues())),
      POLL_INTERVAL_MS,
    );
  }

  function stopPolling() {
    clearInterval(pollTimer);
    deviceDetailsModule.stopSensors();
  }

  startPolling();
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    state === 'active' ? startPolling() : stopPolling(),
  );
  return () => {
    appStateSubscription.remove();
    stopPolling();
  };
}
