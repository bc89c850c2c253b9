import { formatCoordinates, formatGeoUri } from './formats/geo.ts';
import { formatMailtoUri, formatSmsUri, formatTelUri } from './formats/messaging.ts';
import type { Payload } from './payload.ts';

export interface PayloadTitle {
  text: string;
  /** True for links, numbers and addresses, which keep their order in Arabic. */
  isLeftToRight: boolean;
}

/** Returns what identifies `payload` in a list. It never contains a password. */
export function getPayloadTitle(payload: Payload): PayloadTitle {
  switch (payload.kind) {
    case 'url': {
      // The text before an @ sign is a login name that can imitate a host.
      const text =
        payload.warning === 'credentials'
          ? payload.host
          : payload.url.replace(/^https?:\/\//i, '').replace(/\/$/, '');
      return { text, isLeftToRight: true };
    }
    case 'wifi':
      return { text: payload.ssid, isLeftToRight: false };
    case 'contact': {
      const name = payload.name || payload.organization;
      const firstEntry = payload.phones[0] ?? payload.emails[0];
      return { text: name || (firstEntry?.value ?? ''), isLeftToRight: name === '' };
    }
    case 'phone':
    case 'sms':
      return { text: payload.phoneNumber, isLeftToRight: true };
    case 'email':
      return { text: payload.address, isLeftToRight: true };
    case 'location':
      return payload.label === '' && payload.coordinates !== null
        ? { text: formatCoordinates(payload.coordinates, ', '), isLeftToRight: true }
        : { text: payload.label, isLeftToRight: false };
    case 'otp':
      return { text: payload.issuer || payload.account, isLeftToRight: false };
    case 'product':
      return { text: payload.productCode, isLeftToRight: true };
    case 'text':
      return { text: payload.text, isLeftToRight: false };
  }
}

/**
 * Returns the URI to hand to the OS, or null when `payload` has none. Only `http(s)`, `tel`,
 * `mailto`, `sms`, `geo` and `otpauth` URIs come out, and all but the last are rebuilt from the
 * parsed fields, so that the OS receives what the user saw.
 */
export function getOpenableUri(payload: Payload): string | null {
  switch (payload.kind) {
    case 'url':
      return new URL(payload.url).href;
    case 'phone':
      return formatTelUri(payload.phoneNumber);
    case 'email':
      return formatMailtoUri(payload);
    case 'sms':
      return formatSmsUri(payload);
    case 'location':
      return formatGeoUri(payload);
    case 'otp':
      return payload.uri;
    default:
      return null;
  }
}

/** Returns the part of `payload` that a person would paste or forward. */
export function getReadableText(payload: Payload): string {
  const joinLines = (...lines: string[]) => lines.filter(Boolean).join('\n');
  switch (payload.kind) {
    case 'url':
      return payload.url;
    case 'wifi':
      return joinLines(payload.ssid, payload.password);
    case 'contact': {
      const { name, jobTitle, organization, phones, emails, websites, addresses, note } = payload;
      const values = [...phones, ...emails, ...websites, ...addresses].map(({ value }) => value);
      return joinLines(name, jobTitle, organization, ...values, note);
    }
    case 'email':
      return joinLines(payload.address, payload.subject, payload.body);
    case 'sms':
      return joinLines(payload.phoneNumber, payload.body);
    case 'location': {
      const { label, coordinates } = payload;
      return joinLines(label, coordinates === null ? '' : formatCoordinates(coordinates, ', '));
    }
    case 'otp':
      return joinLines(payload.issuer, payload.account);
    default:
      return getPayloadTitle(payload).text;
  }
}
