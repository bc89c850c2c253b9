// The `KEY:value;KEY:value;;` syntax that the WIFI, MECARD, MATMSG and MEBKM formats share.

export interface DelimitedField {
  /** In upper case. */
  key: string;
  /** Still escaped. */
  rawValue: string;
}

const KEYED_PART = /^\s*([a-z][\w-]*)\s*:([^]*)$/i;

/** Splits at each `separator` that no backslash escapes. The parts keep their escapes. */
export function splitUnescaped(text: string, separator: string): string[] {
  const parts: string[] = [];
  let partStart = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (text[index] === '\\') {
      index += 1;
    } else if (text[index] === separator) {
      parts.push(text.slice(partStart, index));
      partStart = index + 1;
    }
  }
  return [...parts, text.slice(partStart)];
}

export function escapeFieldValue(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

/** Keeps a backslash before any other character, because many generators do not escape it. */
export function unescapeFieldValue(rawValue: string): string {
  return rawValue.replace(/\\([\\;,:"])/g, '$1');
}

/**
 * Parses what follows the scheme of `text`. The closing semicolons are optional. A part without a
 * key continues the previous value, because many generators do not escape a semicolon.
 */
export function parseDelimitedFields(text: string): DelimitedField[] {
  const body = text.slice(text.indexOf(':') + 1).replace(/\r?\n$/, '');
  const fields: DelimitedField[] = [];
  let openField: DelimitedField | null = null;
  for (const part of splitUnescaped(body, ';')) {
    const [, key, rawValue = ''] = KEYED_PART.exec(part) ?? [];
    if (key !== undefined) {
      openField = { key: key.toUpperCase(), rawValue };
      fields.push(openField);
    } else if (part.trim() === '') {
      openField = null;
    } else if (openField !== null) {
      openField.rawValue += `;${part}`;
    }
  }
  return fields;
}

/** Returns the escaped value of the first field named `key`, or an empty string. */
export function getRawFieldValue(fields: DelimitedField[], key: string): string {
  return fields.find((field) => field.key === key)?.rawValue ?? '';
}

export function getFieldValue(fields: DelimitedField[], key: string): string {
  return unescapeFieldValue(getRawFieldValue(fields, key));
}
