import type { ContactCard, WifiNetwork } from '../../../lib/codes/index.ts';

export type LinkWarning = 'credentials' | 'internationalHost' | 'unencrypted';

export interface UrlPayload {
  kind: 'url';
  url: string;
  /** The host that a browser would contact, in punycode when it is not ASCII. */
  host: string;
  warning: LinkWarning | null;
}

export interface EmailPayload {
  kind: 'email';
  address: string;
  subject: string;
  body: string;
}

export interface SmsPayload {
  kind: 'sms';
  phoneNumber: string;
  body: string;
}

export interface LocationPayload {
  kind: 'location';
  /** Null when the code holds only an address to search for, which is then `label`. */
  coordinates: { lat: number; lon: number } | null;
  label: string;
}

export interface OtpPayload {
  kind: 'otp';
  issuer: string;
  account: string;
  /** The unchanged `otpauth` URI, or null when it has no secret to hand to an authenticator. */
  uri: string | null;
}

export type Payload =
  | UrlPayload
  | ({ kind: 'wifi' } & WifiNetwork)
  | ({ kind: 'contact' } & ContactCard)
  | { kind: 'phone'; phoneNumber: string }
  | EmailPayload
  | SmsPayload
  | LocationPayload
  | OtpPayload
  | { kind: 'product'; productCode: string }
  | { kind: 'text'; text: string };

export type PayloadKind = Payload['kind'];

export const PAYLOAD_KINDS: readonly PayloadKind[] = [
  'url',
  'wifi',
  'contact',
  'phone',
  'email',
  'sms',
  'location',
  'otp',
  'product',
  'text',
];
