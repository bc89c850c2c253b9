import type { LocalDate } from '../lib/calendar';
import type { Unsubscribe } from '../lib/events';

export type BatteryState = 'charging' | 'discharging' | 'full' | 'notCharging';
export type BatteryHealth = 'good' | 'overheat' | 'dead' | 'overVoltage' | 'failure' | 'cold';

export interface SensorDescription {
  name: string;
  vendor: string;
}

/** A field is absent when the device does not report it. */
export interface DeviceReport {
  manufacturer?: string;
  model?: string;
  processor?: string;
  coreCount?: number;
  architecture?: string;
  display?: { widthPx: number; heightPx: number; maxRefreshRateHz?: number };
  osVersion?: string;
  apiLevel?: number;
  securityPatchDate?: LocalDate;
  buildId?: string;
  kernelVersion?: string;
  uptimeMs?: number;
  totalMemoryBytes?: number;
  availableMemoryBytes?: number;
  totalStorageBytes?: number;
  availableStorageBytes?: number;
  /** 0 to 1. */
  batteryLevel?: number;
  batteryState?: BatteryState;
  batteryHealth?: BatteryHealth;
  batteryTemperatureCelsius?: number;
  batteryVoltageVolts?: number;
  batteryTechnology?: string;
  batteryCycleCount?: number;
  isLowPowerMode?: boolean;
  sensors?: SensorDescription[];
}

/** The latest value of each sensor that has reported one. A vector is given as its magnitude. */
export interface SensorReadings {
  /** Metres per second squared, including gravity. */
  accelerometer?: number;
  /** Radians per second. */
  gyroscope?: number;
  /** Microteslas. */
  magnetometer?: number;
  /** Lux. */
  light?: number;
  /** Centimetres. */
  proximity?: number;
  /** Hectopascals. */
  pressure?: number;
}

export interface DeviceInfoProvider {
  readReport(): Promise<DeviceReport>;
  /** Sensors run only while they have a listener and the app is in the foreground. */
  subscribeToSensors(listener: (readings: SensorReadings) => void): Unsubscribe;
}
