// The `KEY:value;KEY:value;;` syntax that the WIFI, MECARD, MATMSG and MEBKM formats share.

export interface DelimitedField {
  /** In upper case. */
  key: string;
  /** Still escaped. */
  rawValue: string;
}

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

/** Parses what follows the scheme of `text`. The closing semicolons are optional. */
export function parseDelimitedFields(text: string): DelimitedField[] {
  const body = text.slice(text.indexOf(':') + 1).replace(/\r?\n$/, '');
  const fields: DelimitedField[] = [];
  for (const part of splitUnescaped(body, ';')) {
    const colonIndex = part.indexOf(':');
    if (colonIndex > 0) {
      const key = part.slice(0, colonIndex).trim().toUpperCase();
      fields.push({ key, rawValue: part.slice(colonIndex + 1) });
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
