import { normalizeDigits } from '../../../../lib/numbers/index.ts';
import type { EmailPayload, Payload, SmsPayload } from '../payload.ts';
import { getFieldValue, parseDelimitedFields } from './delimited-fields.ts';
import { formatQuery, splitUri } from './uri-parts.ts';

const EMAIL_ADDRESS =
  /^[^\s@<>()[\]\\,;:"]+@([^\s@<>()[\]\\,;:"/?#&.]+\.)+[^\s@<>()[\]\\,;:"/?#&.]{2,}$/;
const DIALABLE_NUMBER = /^[+\d*#(][\d\s*#().,+-]*(;[\w=+.;-]*)?$/;

export function isEmailAddress(text: string): boolean {
  return EMAIL_ADDRESS.test(text);
}

/** Converts the digits to Western ones, and removes spaces, hyphens, dots and parentheses. */
export function normalizePhoneNumber(text: string): string {
  return normalizeDigits(text).replace(/[\s().\u2010-\u2015-]/g, '');
}

function readDialableNumber(text: string): string | null {
  const phoneNumber = normalizeDigits(text)
    .replace(/^\/\/|;$/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .trim();
  return DIALABLE_NUMBER.test(phoneNumber) && /\d/.test(phoneNumber) ? phoneNumber : null;
}

/** A number sign would start the URI's fragment. */
function encodePhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/\s/g, '').replace(/#/g, '%23');
}

export function parseTelUri(text: string): Payload | null {
  const phoneNumber = readDialableNumber(splitUri(text.trim()).path);
  return phoneNumber === null ? null : { kind: 'phone', phoneNumber };
}

export function formatTelUri(phoneNumber: string): string {
  return `tel:${encodePhoneNumber(phoneNumber)}`;
}

export function parseMailtoUri(text: string): EmailPayload | null {
  const { path, parameters } = splitUri(text.trim());
  const address = path.replace(/^\/\//, '').trim();
  if (!address.split(',').every((recipient) => isEmailAddress(recipient.trim()))) {
    return null;
  }
  const subject = parameters.get('subject') ?? '';
  return { kind: 'email', address, subject, body: parameters.get('body') ?? '' };
}

export function parseMatmsg(text: string): EmailPayload | null {
  const fields = parseDelimitedFields(text);
  const address = getFieldValue(fields, 'TO').trim();
  const subject = getFieldValue(fields, 'SUB');
  const body = getFieldValue(fields, 'BODY');
  return isEmailAddress(address) ? { kind: 'email', address, subject, body } : null;
}

export function formatMailtoUri({ address, subject, body }: Omit<EmailPayload, 'kind'>): string {
  const recipients = address.replace(/[^@,+]+/g, (part) => encodeURIComponent(part.trim()));
  return `mailto:${recipients}${formatQuery({ subject, body })}`;
}

/** Parses `scheme:number?body=text`, and the `&body=` and `;body=` of iOS. */
function parseSmsUri(text: string): SmsPayload | null {
  const { path, parameters } = splitUri(text.trim().replace(/^([^?&]*?)(&|;(?=body=))/i, '$1?'));
  const phoneNumber = readDialableNumber(path);
  const body = parameters.get('body') ?? '';
  return phoneNumber === null ? null : { kind: 'sms', phoneNumber, body };
}

/** Parses `scheme:number:text`, whose text is not escaped. */
function parseSmsFields(text: string): SmsPayload | null {
  const [, numberText = '', ...bodyParts] = text.split(':');
  const phoneNumber = readDialableNumber(numberText);
  return phoneNumber === null ? null : { kind: 'sms', phoneNumber, body: bodyParts.join(':') };
}

/** Generators use both syntaxes with both `sms:` and `SMSTO:`. */
export function parseSms(text: string): SmsPayload | null {
  return parseSmsUri(text) ?? parseSmsFields(text);
}

/** The form that camera apps read most widely. */
export function formatSmsto({ phoneNumber, body }: Omit<SmsPayload, 'kind'>): string {
  return `SMSTO:${phoneNumber}:${body}`;
}

export function formatSmsUri({ phoneNumber, body }: Omit<SmsPayload, 'kind'>): string {
  return `sms:${encodePhoneNumber(phoneNumber)}${formatQuery({ body })}`;
}
