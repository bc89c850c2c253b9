import { ValidationError, object, string, type AnyObjectSchema } from 'yup';

import { normalizeDigits, parseDecimal } from '../../../lib/numbers/index.ts';
import { removeDirectionMarks } from '../../../lib/text/index.ts';
import { MAX_LATITUDE, MAX_LONGITUDE, formatGeoUri } from './formats/geo.ts';
import { parseTypedLink } from './formats/link.ts';
import {
  formatMailtoUri,
  formatSmsto,
  formatTelUri,
  isEmailAddress,
  normalizePhoneNumber,
} from './formats/messaging.ts';
import { formatVcard } from './formats/vcard.ts';
import { formatWifi } from './formats/wifi.ts';

export const FORM_KINDS = [
  'url',
  'wifi',
  'contact',
  'phone',
  'email',
  'sms',
  'location',
  'text',
] as const;

export type FormKind = (typeof FORM_KINDS)[number];

const EMPTY_TEXT_FIELDS = {
  url: '',
  ssid: '',
  password: '',
  contactName: '',
  contactPhone: '',
  contactEmail: '',
  organization: '',
  website: '',
  phoneNumber: '',
  emailAddress: '',
  emailSubject: '',
  emailBody: '',
  smsNumber: '',
  smsBody: '',
  latitude: '',
  longitude: '',
  placeName: '',
  text: '',
};

export type TextFieldName = keyof typeof EMPTY_TEXT_FIELDS;

/** The fields of all eight forms, so that switching between them loses no input. */
export interface CodeForm extends Record<TextFieldName, string> {
  security: 'wpa' | 'wep' | 'none';
  isHidden: boolean;
}

export const EMPTY_CODE_FORM: CodeForm = { ...EMPTY_TEXT_FIELDS, security: 'wpa', isHidden: false };

export type FormError =
  | 'link'
  | 'ssidMissing'
  | 'ssidTooLong'
  | 'wpaPassword'
  | 'wepPassword'
  | 'name'
  | 'phone'
  | 'email'
  | 'latitude'
  | 'longitude'
  | 'text';

export type FormErrors = Partial<Record<TextFieldName, FormError>>;

export type FormResult = { content: string; errors: null } | { content: null; errors: FormErrors };

const MAX_SSID_BYTES = 32;
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

/** Removes the spaces and invisible direction marks that pasted addresses bring along. */
function cleanAddress(text: string): string {
  return removeDirectionMarks(text).trim();
}

const isFilled = (text: string) => text.trim() !== '';
const isLink = (text: string) => parseTypedLink(cleanAddress(text)) !== null;
const isPhone = (text: string) => /^\+?\d{3,15}$/.test(normalizePhoneNumber(text));
const isEmail = (text: string) => isEmailAddress(cleanAddress(text));
const fitsSsid = (text: string) => new TextEncoder().encode(text).length <= MAX_SSID_BYTES;
const isWpaPassword = (text: string) => /^(.{8,63}|[0-9a-f]{64})$/iu.test(text);
const isWepKey = (text: string) => /^(.{5}|.{13}|[0-9a-f]{10}|[0-9a-f]{26})$/iu.test(text);

function requireText(error: FormError, isValid: (text: string) => boolean) {
  return string().test(error, error, (text = '') => isValid(text));
}

function allowBlankOr(error: FormError, isValid: (text: string) => boolean) {
  return requireText(error, (text) => !isFilled(text) || isValid(text));
}

function requireDegrees(error: FormError, maxDegrees: number) {
  return requireText(error, (text) => Math.abs(parseDecimal(text) ?? Infinity) <= maxDegrees);
}

const PASSWORD_SCHEMAS = {
  wpa: requireText('wpaPassword', isWpaPassword),
  wep: requireText('wepPassword', isWepKey),
  none: string(),
};

/** The message of each rule is its `FormError`. */
const FORM_SCHEMAS: Record<FormKind, AnyObjectSchema> = {
  url: object({ url: requireText('link', isLink) }),
  wifi: object({
    ssid: requireText('ssidMissing', isFilled).concat(requireText('ssidTooLong', fitsSsid)),
    password: string().when(
      'security',
      ([security]) => PASSWORD_SCHEMAS[security as CodeForm['security']],
    ),
  }),
  contact: object({
    contactName: requireText('name', isFilled),
    contactPhone: allowBlankOr('phone', isPhone),
    contactEmail: allowBlankOr('email', isEmail),
    website: allowBlankOr('link', isLink),
  }),
  phone: object({ phoneNumber: requireText('phone', isPhone) }),
  email: object({ emailAddress: requireText('email', isEmail) }),
  sms: object({ smsNumber: requireText('phone', isPhone) }),
  location: object({
    latitude: requireDegrees('latitude', MAX_LATITUDE),
    longitude: requireDegrees('longitude', MAX_LONGITUDE),
  }),
  text: object({ text: requireText('text', isFilled) }),
};

function formatLink(text: string): string {
  return parseTypedLink(cleanAddress(text))?.url ?? '';
}

function formatContent(kind: FormKind, form: CodeForm): string {
  switch (kind) {
    case 'url':
      return formatLink(form.url);
    case 'wifi':
      return formatWifi(form);
    case 'contact':
      return formatVcard({
        name: form.contactName.trim(),
        organization: form.organization.trim(),
        phoneNumber: normalizePhoneNumber(form.contactPhone),
        emailAddress: cleanAddress(form.contactEmail),
        website: formatLink(form.website),
      });
    case 'phone':
      return formatTelUri(normalizePhoneNumber(form.phoneNumber));
    case 'email':
      return formatMailtoUri({
        address: cleanAddress(form.emailAddress),
        subject: form.emailSubject,
        body: form.emailBody,
      });
    case 'sms':
      return formatSmsto({ phoneNumber: normalizePhoneNumber(form.smsNumber), body: form.smsBody });
    case 'location': {
      const lat = parseDecimal(form.latitude) ?? 0;
      const lon = parseDecimal(form.longitude) ?? 0;
      return formatGeoUri({ coordinates: { lat, lon }, label: form.placeName.trim() });
    }
    case 'text':
      return form.text;
  }
}

/** Returns the content of the QR code for the `kind` form, or the error of each invalid field. */
export function buildFormContent(kind: FormKind, form: CodeForm): FormResult {
  try {
    FORM_SCHEMAS[kind].validateSync(form, { abortEarly: false, strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const errors = Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
    return { content: null, errors };
  }
  return { content: formatContent(kind, form), errors: null };
}

/**
 * Returns the changes for typing `text` into `fieldName`. Half of an emoji, which cannot be
 * encoded, is dropped, and a pair pasted from a map, `25.2854, 51.531`, fills both coordinates.
 */
export function getTextChanges(
  form: CodeForm,
  fieldName: TextFieldName,
  text: string,
): Partial<CodeForm> {
  // Splitting a pair while it is being typed would append the remaining digits to the latitude.
  const isPasted = !form[fieldName].startsWith(text.slice(0, -1));
  if (isPasted && (fieldName === 'latitude' || fieldName === 'longitude')) {
    const pair = /^\s*\(?(-?\d+\.\d+)\s*[,،]\s*(-?\d+\.\d+)\)?\s*$/.exec(normalizeDigits(text));
    if (pair !== null) {
      return { latitude: pair[1], longitude: pair[2] };
    }
  }
  return { [fieldName]: text.replace(LONE_SURROGATES, '') };
}
