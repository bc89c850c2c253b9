import type { TFunction } from 'i18next';

import type { Formatter } from '../../../i18n';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../../../lib/calendar';
import { formatDecimal } from '../../../lib/numbers';
import { isolateLeftToRight } from '../../../lib/text';
import type { PlatformName } from '../../../ports/core-ports';
import type { DeviceReport, SensorReadings } from '../../../ports/device-info-provider';
import type { en } from '../messages/en';

export interface DescriptionContext {
  t: TFunction<'deviceInfo'>;
  formatter: Formatter;
  platform: PlatformName;
}

export interface InfoSection {
  title: string;
  rows: { label: string; value: string }[];
}

type FieldName = keyof typeof en.fields;
type FieldValues = Partial<Record<FieldName, string>>;

const SENSOR_FRACTION_DIGITS = {
  accelerometer: 2,
  gyroscope: 2,
  magnetometer: 1,
  light: 0,
  proximity: 0,
  pressure: 1,
} satisfies Record<keyof SensorReadings, number>;

function formatOptional<Value>(value: Value | undefined, format: (value: Value) => string) {
  return value === undefined ? undefined : format(value);
}

function formatUptime(uptimeMs: number, { t, formatter }: DescriptionContext): string {
  const totalMinutes = Math.floor(uptimeMs / MS_PER_MINUTE);
  const dayCount = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const duration =
    dayCount === 0
      ? formatter.formatDuration(totalMinutes)
      : t('daysAfterPreposition', { count: dayCount });
  return t('timeAgo', { duration });
}

function describeHardware(report: DeviceReport, { t, formatter }: DescriptionContext): FieldValues {
  return {
    model: report.model,
    manufacturer: report.manufacturer,
    processor: formatter.joinDetails(
      formatOptional(report.processor, isolateLeftToRight),
      formatOptional(report.coreCount, (count) => t('coreCount', { count })),
    ),
    architecture: report.architecture,
    display: formatOptional(report.display, ({ widthPx, heightPx, maxRefreshRateHz }) =>
      formatter.joinDetails(
        isolateLeftToRight(`${widthPx} × ${heightPx}`),
        formatOptional(maxRefreshRateHz, (rate) => t('units.hertz', { amount: Math.round(rate) })),
      ),
    ),
  };
}

function describeSystem(report: DeviceReport, context: DescriptionContext): FieldValues {
  const apiLevelText = report.apiLevel === undefined ? '' : ` (API ${report.apiLevel})`;
  return {
    [context.platform]: formatOptional(report.osVersion, (version) =>
      isolateLeftToRight(version + apiLevelText),
    ),
    securityUpdate: formatOptional(report.securityPatchDate, (date) =>
      context.formatter.formatDate(date, { hasYear: true }),
    ),
    build: formatOptional(report.buildId, isolateLeftToRight),
    kernel: formatOptional(report.kernelVersion, isolateLeftToRight),
    lastRestart: formatOptional(report.uptimeMs, (uptimeMs) => formatUptime(uptimeMs, context)),
  };
}

function describeMemory(report: DeviceReport, { formatter }: DescriptionContext): FieldValues {
  return {
    totalMemory: formatOptional(report.totalMemoryBytes, formatter.formatByteSize),
    availableMemory: formatOptional(report.availableMemoryBytes, formatter.formatByteSize),
    totalStorage: formatOptional(report.totalStorageBytes, formatter.formatByteSize),
    availableStorage: formatOptional(report.availableStorageBytes, formatter.formatByteSize),
  };
}

function describeBattery(report: DeviceReport, { t, formatter }: DescriptionContext): FieldValues {
  return {
    level: formatOptional(report.batteryLevel, formatter.formatPercent),
    status: formatOptional(report.batteryState, (state) => t(`batteryStates.${state}`)),
    health: formatOptional(report.batteryHealth, (health) => t(`batteryHealth.${health}`)),
    temperature: formatOptional(report.batteryTemperatureCelsius, (celsius) =>
      t('units.celsius', {
        amount: isolateLeftToRight(formatDecimal(celsius, { minFractionDigits: 1 })),
      }),
    ),
    chargeCycles: formatOptional(report.batteryCycleCount, formatDecimal),
    voltage: formatOptional(report.batteryVoltageVolts, (volts) =>
      t('units.volts', { amount: formatDecimal(volts, { minFractionDigits: 2 }) }),
    ),
    technology: report.batteryTechnology,
    powerSaving: formatOptional(report.isLowPowerMode, (isOn) => t(isOn ? 'on' : 'off')),
  };
}

function createSection(title: string, values: FieldValues, { t }: DescriptionContext): InfoSection {
  const rows = Object.entries(values)
    .filter(([, value]) => Boolean(value))
    .map(([fieldName, value]) => ({ label: t(`fields.${fieldName as FieldName}`), value }));
  return { title, rows };
}

/** Omits each value that the device does not report, and each section left without rows. */
export function describeDevice(report: DeviceReport, context: DescriptionContext): InfoSection[] {
  const { t } = context;
  return [
    createSection(t('hardware'), describeHardware(report, context), context),
    createSection(t('system'), describeSystem(report, context), context),
    createSection(t('memoryAndStorage'), describeMemory(report, context), context),
    createSection(t('battery'), describeBattery(report, context), context),
  ].filter(({ rows }) => rows.length > 0);
}

export function describeSensors(
  readings: SensorReadings,
  context: DescriptionContext,
): InfoSection {
  const values: FieldValues = {};
  for (const sensorName of Object.keys(SENSOR_FRACTION_DIGITS) as (keyof SensorReadings)[]) {
    const reading = readings[sensorName];
    if (reading !== undefined && Number.isFinite(reading)) {
      const minFractionDigits = SENSOR_FRACTION_DIGITS[sensorName];
      const amount = formatDecimal(reading, { minFractionDigits });
      values[sensorName] = context.t(`units.${sensorName}`, { amount });
    }
  }
  return createSection(context.t('sensors'), values, context);
}

/** Direction isolates are kept only in Arabic, where the pasted text needs them. */
export function formatSectionsAsText(
  sections: InfoSection[],
  { formatter }: DescriptionContext,
): string {
  const text = sections
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }) => [title, ...rows.map(({ label, value }) => `${label}: ${value}`)])
    .map((lines) => lines.join('\n'))
    .join('\n\n');
  return formatter.language === 'ar' ? text : text.replace(/[\u2066\u2069]/g, '');
}
