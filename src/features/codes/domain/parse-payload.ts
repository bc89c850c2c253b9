import type { CodeFormat, ContactCard } from '../../../lib/codes/index.ts';
import { trimDirectionMarks } from '../../../lib/text/index.ts';
import { parseGeoUri } from './formats/geo.ts';
import { parseBookmark, parseLink, parseTypedLink } from './formats/link.ts';
import { parseMecard } from './formats/mecard.ts';
import {
  isEmailAddress,
  normalizePhoneNumber,
  parseMailtoUri,
  parseMatmsg,
  parseSms,
  parseTelUri,
} from './formats/messaging.ts';
import { parseOtpUri } from './formats/otp.ts';
import { parseVcard } from './formats/vcard.ts';
import { parseWifi } from './formats/wifi.ts';
import type { Payload } from './payload.ts';

const PRODUCT_FORMATS: readonly CodeFormat[] = ['ean13', 'ean8', 'upc_a', 'upc_e'];
/** A domain needs `www.` or a path, because alone it could be a file name. */
const LINK_WITHOUT_SCHEME = /^([Ww]{3}\.|([\w-]+\.)+[a-z]{2,}\/)/;

function toContactPayload(card: ContactCard | null): Payload | null {
  if (card === null) {
    return null;
  }
  const { name, organization, phones, emails } = card;
  const isEmpty = name === '' && organization === '' && phones.length + emails.length === 0;
  return isEmpty ? null : { kind: 'contact', ...card };
}

function parseByScheme(text: string): Payload | null {
  switch (/^([a-z-]+):/i.exec(text)?.[1]?.toLowerCase()) {
    case 'http':
    case 'https':
      return parseLink(text);
    case 'url':
      return parseTypedLink(text.slice('url:'.length));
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
    case 'smsto':
      return parseSms(text);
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
  if (LINK_WITHOUT_SCHEME.test(text)) {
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
  const content = trimDirectionMarks(text).trimStart();
  return parseByScheme(content) ?? parseBareValue(content.trim()) ?? { kind: 'text', text };
}
