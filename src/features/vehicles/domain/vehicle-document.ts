import { addMonths, countDaysBetween, type LocalDate } from '../../../lib/calendar/index.ts';
import type { Vehicle } from './vehicle.ts';

export const DOCUMENT_TYPES = ['inspection', 'registration', 'insurance'] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export interface VehicleDocument {
  type: DocumentType;
  expiryDate: LocalDate;
  /** 0 on the expiry day, and negative after it. */
  remainingDays: number;
  state: 'valid' | 'expiring' | 'expired';
}

export function getExpiryField(type: DocumentType) {
  return `${type}Expiry` as const;
}

function getDocumentState(remainingDays: number, leadDays: number): VehicleDocument['state'] {
  if (remainingDays < 0) {
    return 'expired';
  }
  return remainingDays <= leadDays ? 'expiring' : 'valid';
}

/** Returns the documents that have an expiry date, in the order of `DOCUMENT_TYPES`. */
export function listDocuments(vehicle: Vehicle, today: LocalDate): VehicleDocument[] {
  return DOCUMENT_TYPES.flatMap((type) => {
    const expiryDate = vehicle[getExpiryField(type)];
    if (expiryDate === null) {
      return [];
    }
    const remainingDays = countDaysBetween(today, expiryDate);
    const state = getDocumentState(remainingDays, vehicle.leadDays);
    return [{ type, expiryDate, remainingDays, state }];
  });
}

/** Returns one year after `expiryDate`, or after `today` when the document has already expired. */
export function getRenewedExpiry(expiryDate: LocalDate, today: LocalDate): LocalDate {
  return addMonths(expiryDate > today ? expiryDate : today, 12);
}
