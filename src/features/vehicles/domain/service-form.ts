import { addMonths, type LocalDate } from '../../../lib/calendar/index.ts';
import { parseDecimal, parseIntegerInRange } from '../../../lib/numbers/index.ts';
import {
  MAX_SERVICE_COST,
  MAX_SERVICE_NOTES_LENGTH,
  type ServiceDraft,
  type ServiceRecord,
  type ServiceType,
} from './service-record.ts';
import { ODOMETER_KM_RANGE } from './vehicle.ts';

const USUAL_INTERVALS: Record<ServiceType, { distanceKm: number; monthCount: number } | null> = {
  oil: { distanceKm: 5000, monthCount: 6 },
  service: { distanceKm: 10_000, monthCount: 12 },
  other: null,
};

/** An undefined next-due field has not been edited, and follows the usual interval of `type`. */
export interface ServiceForm {
  type: ServiceType;
  date: LocalDate;
  odometerText: string;
  costText: string;
  notes: string;
  nextDueKmText?: string;
  nextDueDate?: LocalDate | null;
}

export interface ServiceFormErrors {
  odometer?: 'invalid' | 'tooLow';
  cost?: 'invalid';
  notes?: 'tooLong';
  nextDueKm?: 'invalid' | 'tooLow';
  nextDueDate?: 'tooEarly';
}

export interface ServiceFormContext {
  today: LocalDate;
  /** The vehicle's odometer without the edited record. A service dated today cannot be below it. */
  lastReadingKm: number;
  /** Null for a new record. */
  savedRecord: ServiceRecord | null;
}

export function createServiceForm(context: ServiceFormContext): ServiceForm {
  const { today, lastReadingKm, savedRecord: record } = context;
  if (record === null) {
    const odometerText = String(lastReadingKm);
    return { type: 'oil', date: today, odometerText, costText: '', notes: '' };
  }
  return {
    type: record.type,
    date: record.date,
    odometerText: String(record.odometerKm),
    costText: record.cost === 0 ? '' : String(record.cost),
    notes: record.notes,
    nextDueKmText: String(record.nextDueKm ?? ''),
    nextDueDate: record.nextDueDate,
  };
}

export function resolveNextDue(form: ServiceForm) {
  const interval = USUAL_INTERVALS[form.type];
  const odometerKm = parseIntegerInRange(form.odometerText, ODOMETER_KM_RANGE);
  const {
    nextDueKmText = interval && odometerKm !== null ? String(odometerKm + interval.distanceKm) : '',
    nextDueDate = interval && addMonths(form.date, interval.monthCount),
  } = form;
  return { nextDueKmText, nextDueDate };
}

/** Rounds to hundredths. Empty text is 0, and text outside the allowed range is null. */
function parseCost(text: string): number | null {
  const cost = text.trim() === '' ? 0 : parseDecimal(text);
  return cost !== null && cost >= 0 && cost <= MAX_SERVICE_COST
    ? Math.round(cost * 100) / 100
    : null;
}

function isBelowLastReading(date: LocalDate, odometerKm: number, context: ServiceFormContext) {
  const { today, lastReadingKm, savedRecord } = context;
  const isUnchanged = savedRecord?.date === date && savedRecord.odometerKm === odometerKm;
  return date >= today && odometerKm < lastReadingKm && !isUnchanged;
}

/** `draft` is null when `errors` has any entry. */
export function parseServiceForm(
  form: ServiceForm,
  context: ServiceFormContext,
): { draft: ServiceDraft | null; errors: ServiceFormErrors } {
  const { type, date } = form;
  const { nextDueKmText, nextDueDate } = resolveNextDue(form);
  const odometerKm = parseIntegerInRange(form.odometerText, ODOMETER_KM_RANGE);
  const nextDueKm = parseIntegerInRange(nextDueKmText, ODOMETER_KM_RANGE);
  const cost = parseCost(form.costText);
  const notes = form.notes.trim();

  const errors: ServiceFormErrors = {};
  if (odometerKm === null) {
    errors.odometer = 'invalid';
  } else if (isBelowLastReading(date, odometerKm, context)) {
    errors.odometer = 'tooLow';
  }
  if (cost === null) {
    errors.cost = 'invalid';
  }
  if (notes.length > MAX_SERVICE_NOTES_LENGTH) {
    errors.notes = 'tooLong';
  }
  if (nextDueKm === null && nextDueKmText.trim() !== '') {
    errors.nextDueKm = 'invalid';
  } else if (nextDueKm !== null && odometerKm !== null && nextDueKm <= odometerKm) {
    errors.nextDueKm = 'tooLow';
  }
  if (nextDueDate !== null && nextDueDate <= date) {
    errors.nextDueDate = 'tooEarly';
  }

  if (odometerKm === null || cost === null || Object.keys(errors).length > 0) {
    return { draft: null, errors };
  }
  return { draft: { type, date, odometerKm, cost, notes, nextDueKm, nextDueDate }, errors };
}
