import type { TFunction } from 'i18next';

import { formatDecimal } from '../../../lib/numbers';
import type { ServiceRecord } from '../domain/service-record';
import { ODOMETER_KM_RANGE } from '../domain/vehicle';
import type { VehicleWarning } from '../domain/vehicle-status';

type VehiclesT = TFunction<'vehicles'>;

/** Keeps a badge and a notification title to about one line. */
const MAX_DUE_NAME_LENGTH = 30;

export function formatDistance(distanceKm: number, t: VehiclesT): string {
  return t('distance', { amount: formatDecimal(distanceKm) });
}

export function describeInvalidDistance(t: VehiclesT): string {
  return t('odometer.invalid', { max: formatDecimal(ODOMETER_KM_RANGE.max) });
}

export function formatCost(cost: number, t: VehiclesT): string {
  const minFractionDigits = Number.isInteger(cost) ? 0 : 2;
  return t('cost', { amount: formatDecimal(cost, { minFractionDigits }) });
}

/** A record of type `other` is named by its notes. */
export function getServiceTitle({ type, notes }: ServiceRecord, t: VehiclesT): string {
  return type === 'other' && notes !== '' ? notes : t(`serviceTitles.${type}`);
}

function truncateName(name: string): string {
  const characters = [...name];
  return characters.length <= MAX_DUE_NAME_LENGTH
    ? name
    : `${characters.slice(0, MAX_DUE_NAME_LENGTH).join('').trimEnd()}…`;
}

export function describeServiceDue(record: ServiceRecord, t: VehiclesT): string {
  return record.type === 'other' && record.notes !== ''
    ? t('serviceDue.named', { name: truncateName(record.notes) })
    : t(`serviceDue.${record.type}`);
}

export function describeWarning(warning: VehicleWarning, t: VehiclesT): string {
  if (warning.kind === 'serviceDue') {
    return describeServiceDue(warning.record, t);
  }
  const [firstDocument] = warning.documents;
  const count = warning.documents.length;
  return firstDocument !== undefined && count === 1
    ? t(`warnings.${warning.kind}.${firstDocument.type}`)
    : t(`warnings.${warning.kind}.documents`, { count });
}
