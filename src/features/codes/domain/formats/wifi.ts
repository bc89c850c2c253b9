import type { WifiNetwork } from '../../../../lib/codes/index.ts';
import type { Payload } from '../payload.ts';
import {
  escapeFieldValue,
  getFieldValue,
  getRawFieldValue,
  parseDelimitedFields,
  unescapeFieldValue,
} from './delimited-fields.ts';

const TYPE_BY_SECURITY: Record<WifiNetwork['security'], string> = {
  wpa: 'WPA',
  wpa3: 'SAE',
  wep: 'WEP',
  enterprise: 'WPA2-EAP',
  none: 'nopass',
};

/** Generators put unescaped quotes around a value that could be mistaken for hexadecimal. */
function unquoteValue(rawValue: string): string {
  return unescapeFieldValue(rawValue.replace(/^"(.*)"$/, '$1'));
}

function getSecurity(type: string, password: string): WifiNetwork['security'] {
  if (type.includes('EAP')) {
    return 'enterprise';
  }
  if (type === 'NOPASS' || password === '') {
    return 'none';
  }
  if (type === 'WEP') {
    return 'wep';
  }
  return type === 'SAE' || type === 'WPA3' ? 'wpa3' : 'wpa';
}

export function parseWifi(text: string): Payload | null {
  const fields = parseDelimitedFields(text);
  const ssid = unquoteValue(getRawFieldValue(fields, 'S'));
  if (ssid === '') {
    return null;
  }
  const password = unquoteValue(getRawFieldValue(fields, 'P'));
  const security = getSecurity(getFieldValue(fields, 'T').trim().toUpperCase(), password);
  return {
    kind: 'wifi',
    ssid,
    password: security === 'none' ? '' : password,
    security,
    isHidden: /^(true|1)$/i.test(getFieldValue(fields, 'H').trim()),
  };
}

export function formatWifi({ ssid, password, security, isHidden }: WifiNetwork): string {
  const passwordField = security === 'none' ? '' : `P:${escapeFieldValue(password)};`;
  const hiddenField = isHidden ? 'H:true;' : '';
  return `WIFI:T:${TYPE_BY_SECURITY[security]};S:${escapeFieldValue(ssid)};${passwordField}${hiddenField};`;
}
