import { BatteryState as ExpoBatteryState, getPowerStateAsync } from 'expo-battery';
import * as Device from 'expo-device';
import { Paths } from 'expo-file-system';

import { deviceDetailsModule, type NativeDeviceDetails } from '../../../modules/device-details';
import { isLocalDate } from '../../lib/calendar';
import type { BatteryHealth, BatteryState, DeviceReport } from '../../ports/device-info-provider';

const BATTERY_STATES: Partial<Record<ExpoBatteryState, BatteryState>> = {
  [ExpoBatteryState.UNPLUGGED]: 'discharging',
  [ExpoBatteryState.CHARGING]: 'charging',
  [ExpoBatteryState.FULL]: 'full',
  [ExpoBatteryState.NOT_CHARGING]: 'notCharging',
};

/** Keyed by `BatteryManager.BATTERY_HEALTH_*`, without 1, which is unknown. */
const BATTERY_HEALTH_NAMES: Record<number, BatteryHealth> = {
  2: 'good',
  3: 'overheat',
  4: 'dead',
  5: 'overVoltage',
  6: 'failure',
  7: 'cold',
};

/** Android fills a property that the vendor left unset with "unknown" or an empty string. */
function getReportedText(text: string | null | undefined): string | undefined {
  const trimmedText = text?.trim();
  return !trimmedText || trimmedText.toLowerCase() === 'unknown' ? undefined : trimmedText;
}

/** Drivers report a count or measurement that they don't support as 0 or a negative number. */
function getPositiveNumber(value: number | null | undefined): number | undefined {
  return typeof value === 'number' && value > 0 ? value : undefined;
}

function describeDisplay(details: NativeDeviceDetails): DeviceReport['display'] {
  const { displayWidthPx: widthPx, displayHeightPx: heightPx } = details;
  if (!widthPx || !heightPx) {
    return undefined;
  }
  return { widthPx, heightPx, maxRefreshRateHz: getPositiveNumber(details.maxRefreshRateHz) };
}

/** Prefers Android's figures, which include the system partitions. */
function describeStorage({ totalStorageBytes, availableStorageBytes }: NativeDeviceDetails) {
  return {
    totalStorageBytes: getPositiveNumber(totalStorageBytes ?? Paths.totalDiskSpace),
    availableStorageBytes: availableStorageBytes ?? Paths.availableDiskSpace ?? undefined,
  };
}

async function readBattery(details: NativeDeviceDetails): Promise<DeviceReport> {
  const { batteryLevel, batteryState, lowPowerMode } = await getPowerStateAsync();
  const { batteryHealth, batteryTemperatureDecicelsius: decicelsius } = details;
  const millivolts = getPositiveNumber(details.batteryVoltageMillivolts);
  return {
    batteryLevel: batteryLevel >= 0 ? batteryLevel : undefined,
    batteryState: BATTERY_STATES[batteryState],
    batteryHealth: batteryHealth ? BATTERY_HEALTH_NAMES[batteryHealth] : undefined,
    // A battery without a thermometer reports exactly 0.
    batteryTemperatureCelsius: decicelsius ? decicelsius / 10 : undefined,
    batteryVoltageVolts: millivolts === undefined ? undefined : millivolts / 1000,
    batteryTechnology: getReportedText(details.batteryTechnology),
    batteryCycleCount: getPositiveNumber(details.batteryCycleCount),
    isLowPowerMode: lowPowerMode,
  };
}

export async function readDeviceReport(): Promise<DeviceReport> {
  const details = await deviceDetailsModule.readDetails();
  const { securityPatch } = details;
  return {
    manufacturer: getReportedText(Device.manufacturer),
    model: getReportedText(Device.modelName),
    processor: getReportedText(details.socModel),
    coreCount: getPositiveNumber(details.coreCount),
    architecture: getReportedText(Device.supportedCpuArchitectures?.[0]),
    display: describeDisplay(details),
    osVersion: getReportedText(Device.osVersion),
    apiLevel: getPositiveNumber(Device.platformApiLevel),
    securityPatchDate: securityPatch && isLocalDate(securityPatch) ? securityPatch : undefined,
    buildId: getReportedText(Device.osBuildId),
    kernelVersion: getReportedText(details.kernelVersion),
    uptimeMs: details.uptimeMs,
    totalMemoryBytes: getPositiveNumber(Device.totalMemory),
    availableMemoryBytes: details.availableMemoryBytes,
    ...describeStorage(details),
    ...(await readBattery(details)),
    sensors: details.sensors,
  };
}
