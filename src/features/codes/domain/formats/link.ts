import type { LinkWarning, UrlPayload } from '../payload.ts';
import { getFieldValue, parseDelimitedFields } from './delimited-fields.ts';

const HOST_NAME = /^([a-z0-9_-]+\.)*[a-z0-9_-]+\.?$|^\[[0-9a-f:]+\]$/;

function getLinkWarning({ username, password, hostname, protocol }: URL): LinkWarning | null {
  if (username !== '' || password !== '') {
    return 'credentials';
  }
  if (/(^|\.)xn--/.test(hostname)) {
    return 'internationalHost';
  }
  return protocol === 'http:' ? 'unencrypted' : null;
}

/** Returns null unless `text` is exactly one http(s) URL with a well-formed host. */
export function parseLink(text: string): UrlPayload | null {
  const url = text.trim();
  if (!/^https?:\/\/\S+$/i.test(url)) {
    return null;
  }
  try {
    const parsedUrl = new URL(url);
    return HOST_NAME.test(parsedUrl.hostname)
      ? { kind: 'url', url, host: parsedUrl.hostname, warning: getLinkWarning(parsedUrl) }
      : null;
  } catch {
    return null;
  }
}

export function parseBookmark(text: string): UrlPayload | null {
  return parseLink(getFieldValue(parseDelimitedFields(text), 'URL'));
}

/** Like `parseLink`, and also reads a domain without a scheme, such as `example.com/menu`, as https. */
export function parseTypedLink(text: string): UrlPayload | null {
  const trimmedText = text.trim();
  const startsWithDomain = /^[^\s/:@?#]+\.[^\s/:@?#.]{2,}(:\d+)?([/?#]|$)/.test(trimmedText);
  return parseLink(startsWithDomain ? `https://${trimmedText}` : trimmedText);
}
