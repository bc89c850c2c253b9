import type { CodeFormat, ContactCard } from '../../../lib/codes/index.ts';
import { parseGeoUri } from './formats/geo.ts';
import { parseBookmark, parseLink, parseTypedLink } from './formats/link.ts';
import { parseMecard } from './formats/mecard.ts';
import {
  isEmailAddress,
  normalizePhoneNumber,
  parseMailtoUri,
  parseMatmsg,
  parseSmsUri,
  parseSmsto,
  parseTelUri,
} from './formats/messaging.ts';
import { parseOtpUri } from './formats/otp.ts';
import { parseVcard } from './formats/vcard.ts';
import { parseWifi } from './formats/wifi.ts';
import type { Payload } from './payload.ts';

const PRODUCT_FORMATS: readonly CodeFormat[] = ['ean13', 'ean8', 'upc_a', 'upc_e'];

function toContactPayload(card: ContactCard): Payload | null {
  const { name, organization, phones, emails } = card;
  const isEmpty = name === '' && organization === '' && phones.length + emails.length === 0;
  return isEmpty ? null : { kind: 'contact', ...card };
}

function parseByScheme(text: string): Payload | null {
  switch (/^([a-z-]+):/i.exec(text)?.[1]?.toLowerCase()) {
    case 'http':
    case 'https':
      return parseLink(text);
    case 'mebkm':
      return parseBookmark(text);
    case 'wifi':
      return parseWifi(text);
    case 'begin':
      return /^BEGIN:VCARD/i.test(text) ? toContactPayload(parseVcard(text)) : null;
    case 'mecard':
      return toContactPayload(parseMecard(text));
    case 'tel':
      return parseTelUri(text);
    case 'mailto':
      return parseMailtoUri(text);
    case 'matmsg':
      return parseMatmsg(text);
    case 'sms':
      return parseSmsUri(text);
    case 'smsto':
      return parseSmsto(text);
    case 'geo':
      return parseGeoUri(text);
    case 'otpauth':
    case 'otpauth-migration':
      return parseOtpUri(text);
    default:
      return null;
  }
}

/** Digits without a plus sign stay text: they are more often an invoice or payment code. */
function parseBareValue(text: string): Payload | null {
  if (/^www\./i.test(text)) {
    return parseTypedLink(text);
  }
  if (text.startsWith('+') && /^\+\d{7,15}$/.test(normalizePhoneNumber(text))) {
    return { kind: 'phone', phoneNumber: text };
  }
  return isEmailAddress(text) ? { kind: 'email', address: text, subject: '', body: '' } : null;
}

/** Never throws: content that no format accepts is `text`, unchanged. */
export function parsePayload(text: string, format: CodeFormat = 'qr'): Payload {
  if (PRODUCT_FORMATS.includes(format) || (format === 'itf14' && text.length === 14)) {
    return { kind: 'product', productCode: text };
  }
  return parseByScheme(text.trimStart()) ?? parseBareValue(text.trim()) ?? { kind: 'text', text };
}
