import type { OtpPayload } from '../payload.ts';
import { splitUri } from './uri-parts.ts';

// An authenticator's export code, `otpauth-migration:`, has all of its secrets in `data`.
const OTP_URI = /otpauth(-migration)?:\S[^\r\n]*/gi;
const NON_SECRET_PARAMETER = /^(issuer|algorithm|digits|period|counter)=[^?]*$/i;

export function parseOtpUri(text: string): OtpPayload {
  const uri = text.trim();
  const { path, parameters } = splitUri(uri);
  const label = path.replace(/^\/\/[^/]*\/?/, '');
  const colonIndex = label.indexOf(':');
  return {
    kind: 'otp',
    issuer: parameters.get('issuer') ?? label.slice(0, Math.max(colonIndex, 0)),
    account: label.slice(colonIndex + 1).trim(),
    uri: /^otpauth:/i.test(uri) && parameters.has('secret') ? uri : null,
  };
}

/** Keeps only the known non-secret parameters of every `otpauth` URI in `content`. */
export function removeOtpSecrets(content: string): string {
  return content.replace(OTP_URI, (uri) => {
    const [base = '', ...parameters] = uri.split(/[?&]/);
    const query = parameters.filter((parameter) => NON_SECRET_PARAMETER.test(parameter)).join('&');
    return query === '' ? base : `${base}?${query}`;
  });
}
