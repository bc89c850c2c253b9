import type * as IconvCodecs from 'iconv-lite/codecs';

import type { NameEncoding } from '../../domain/archive-listing';

export function decodeLegacyText(bytes: Uint8Array, encoding: NameEncoding): string {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- few archives need its tables
  const iconvCodecs: typeof IconvCodecs = require('iconv-lite/codecs');
  return iconvCodecs[encoding].decode(bytes);
}
