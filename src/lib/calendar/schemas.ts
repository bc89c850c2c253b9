import { array, number, string } from 'yup';

import { isLocalDate, isLocalDateTime, isLocalTime } from './local-date.ts';

function createTextSchema(format: string, isValid: (text: string) => boolean) {
  return string()
    .required()
    .test('format', `\${path} must be ${format}`, (text) => text == null || isValid(text));
}

function isInstant(text: string): boolean {
  return /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/.test(text) && !Number.isNaN(Date.parse(text));
}

export const localDateSchema = createTextSchema('a date as YYYY-MM-DD', isLocalDate);
export const localTimeSchema = createTextSchema('a time as HH:mm', isLocalTime);
export const localDateTimeSchema = createTextSchema('YYYY-MM-DDTHH:mm', isLocalDateTime);
export const instantSchema = createTextSchema('an ISO 8601 instant with an offset', isInstant);
export const weekdaySchema = number().required().integer().min(0).max(6);
export const weekdaysSchema = array(weekdaySchema).required().min(1).max(7);
