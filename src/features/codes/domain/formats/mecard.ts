import type { ContactCard, ContactEntry } from '../../../../lib/codes/index.ts';
import {
  getFieldValue,
  getRawFieldValue,
  parseDelimitedFields,
  splitUnescaped,
  unescapeFieldValue,
} from './delimited-fields.ts';

export function parseMecard(text: string): ContactCard {
  const fields = parseDelimitedFields(text);
  const listEntries = (key: string): ContactEntry[] =>
    fields
      .filter((field) => field.key === key && field.rawValue.trim() !== '')
      .map(({ rawValue }) => ({ value: unescapeFieldValue(rawValue).trim(), label: null }));
  // A name with a comma is "family,given".
  const nameParts = splitUnescaped(getRawFieldValue(fields, 'N'), ',').reverse();
  return {
    name: unescapeFieldValue(nameParts.map((part) => part.trim()).join(' ')).trim(),
    organization: getFieldValue(fields, 'ORG'),
    jobTitle: getFieldValue(fields, 'TITLE'),
    phones: listEntries('TEL'),
    emails: listEntries('EMAIL'),
    addresses: listEntries('ADR'),
    websites: listEntries('URL'),
    note: getFieldValue(fields, 'NOTE'),
  };
}
