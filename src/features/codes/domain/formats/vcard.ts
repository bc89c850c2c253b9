import type { ContactCard, ContactEntry } from '../../../../lib/codes/index.ts';
import { splitUnescaped } from './delimited-fields.ts';
import { decodeHexEscapes } from './hex-escapes.ts';

interface VcardProperty {
  /** In upper case, without its group. */
  name: string;
  /** In upper case, as written: `;TYPE=WORK,VOICE` or `;CELL`. */
  parameters: string;
  /** Decoded from quoted-printable, and still escaped. */
  rawValue: string;
}

const DEFAULT_CHARSET = 'utf-8';
const CONTENT_LINE = /^(?:[\w-]+\.)?([\w-]+)((?:;(?:"[^"]*"|[^":;])*)*):([^]*)$/;
const QUOTED_PRINTABLE_LINE = /^[^:]*QUOTED-PRINTABLE/i;

/** In order of precedence: a work mobile is a mobile. */
const LABEL_PATTERNS = [
  ['fax', /\bFAX\b/],
  ['mobile', /\b(CELL|MOBILE|IPHONE)\b/],
  ['work', /\bWORK\b/],
  ['home', /\bHOME\b/],
] as const;

/** Joins folded lines, and the soft line breaks of quoted-printable values. */
function unfoldLines(text: string): string[] {
  const lines: string[] = [];
  for (const line of text.split(/\r\n|\r|\n/)) {
    const previousLine = lines.at(-1) ?? '';
    if (previousLine.endsWith('=') && QUOTED_PRINTABLE_LINE.test(previousLine)) {
      lines[lines.length - 1] = previousLine.slice(0, -1) + line;
    } else if (previousLine !== '' && /^[ \t]/.test(line)) {
      lines[lines.length - 1] = previousLine + line.slice(1);
    } else {
      lines.push(line);
    }
  }
  return lines;
}

/** Throws a RangeError when the runtime lacks the declared charset. */
function decodeQuotedPrintable(value: string, parameters: string): string {
  const charset = /CHARSET="?([\w-]+)/.exec(parameters)?.[1] ?? DEFAULT_CHARSET;
  return decodeHexEscapes(value, '=', new TextDecoder(charset));
}

/** Returns the properties of the first card in `text`, or null when a charset is unsupported. */
function parseProperties(text: string): VcardProperty[] | null {
  const properties: VcardProperty[] = [];
  for (const line of unfoldLines(text)) {
    const [, name = '', parameterText = '', value = ''] = CONTENT_LINE.exec(line) ?? [];
    if (name.toUpperCase() === 'END') {
      break;
    }
    const parameters = parameterText.toUpperCase();
    const isEncoded = parameters.includes('QUOTED-PRINTABLE');
    try {
      const rawValue = isEncoded ? decodeQuotedPrintable(value, parameters) : value;
      properties.push({ name: name.toUpperCase(), parameters, rawValue });
    } catch {
      return null;
    }
  }
  return properties;
}

function unescapeValue(rawValue: string): string {
  return rawValue
    .replace(/\\([\\;,:nN])/g, (_, character: string) => (/n/i.test(character) ? '\n' : character))
    .trim();
}

function escapeValue(value: string): string {
  return value.replace(/[\\;,]/g, '\\$&').replace(/\r\n|\r|\n/g, '\\n');
}

function splitComponents(rawValue: string): string[] {
  return splitUnescaped(rawValue, ';').map(unescapeValue);
}

function joinComponents(rawValue: string): string {
  return splitComponents(rawValue).filter(Boolean).join(', ');
}

function formatStructuredName(rawValue: string): string {
  const [family, given, middle, prefix, suffix] = splitComponents(rawValue);
  return [prefix, given, middle, family, suffix].filter(Boolean).join(' ');
}

/** Parses vCard 2.1, 3.0 and 4.0. Returns null for a card in an unsupported charset. */
export function parseVcard(text: string): ContactCard | null {
  const properties = parseProperties(text);
  if (properties === null) {
    return null;
  }
  const getRawValue = (name: string) =>
    properties.find((property) => property.name === name)?.rawValue ?? '';
  const listEntries = (name: string, readValue: (rawValue: string) => string): ContactEntry[] =>
    properties
      .filter((property) => property.name === name)
      .map(({ parameters, rawValue }) => ({
        value: readValue(rawValue),
        label: LABEL_PATTERNS.find(([, pattern]) => pattern.test(parameters))?.[0] ?? null,
      }))
      .filter(({ value }) => value !== '');

  return {
    name: unescapeValue(getRawValue('FN')) || formatStructuredName(getRawValue('N')),
    organization: joinComponents(getRawValue('ORG')),
    jobTitle: unescapeValue(getRawValue('TITLE')),
    phones: listEntries('TEL', (rawValue) => unescapeValue(rawValue).replace(/^tel:/i, '')),
    emails: listEntries('EMAIL', unescapeValue),
    addresses: listEntries('ADR', joinComponents),
    websites: listEntries('URL', unescapeValue),
    note: unescapeValue(getRawValue('NOTE')),
  };
}

/** Writes vCard 3.0, without the empty fields. */
export function formatVcard(
  contact: Record<'name' | 'organization' | 'phoneNumber' | 'emailAddress' | 'website', string>,
): string {
  const optionalLines = Object.entries({
    ORG: contact.organization,
    'TEL;TYPE=CELL': contact.phoneNumber,
    EMAIL: contact.emailAddress,
    URL: contact.website,
  })
    .filter(([, value]) => value !== '')
    .map(([property, value]) => `${property}:${escapeValue(value)}`);
  // The whole name goes in as the given name, because no rule splits an Arabic name reliably.
  const name = escapeValue(contact.name);
  const lines = ['BEGIN:VCARD', 'VERSION:3.0', `N:;${name};;;`, `FN:${name}`, ...optionalLines];
  return [...lines, 'END:VCARD'].join('\r\n');
}
