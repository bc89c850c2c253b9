import { decodeHexEscapes } from './hex-escapes.ts';

function decodeUriPart(text: string): string {
  return decodeHexEscapes(text, '%', new TextDecoder());
}

/** Splits `scheme:path?query` into the decoded path and the decoded parameters by lowercase name. */
export function splitUri(uri: string): { path: string; parameters: Map<string, string> } {
  const [path = '', ...queryParts] = uri.slice(uri.indexOf(':') + 1).split('?');
  const parameters = new Map<string, string>();
  // URLSearchParams would turn a plus sign into a space, which mailto and sms URIs do not allow.
  for (const parameter of queryParts.join('?').split('&')) {
    const [name = '', ...valueParts] = parameter.split('=');
    parameters.set(name.toLowerCase(), decodeUriPart(valueParts.join('=')));
  }
  return { path: decodeUriPart(path), parameters };
}

/** Returns `?name=value&...` for the non-empty `parameters`, or an empty string. */
export function formatQuery(parameters: Record<string, string>): string {
  const pairs = Object.entries(parameters)
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`;
}
