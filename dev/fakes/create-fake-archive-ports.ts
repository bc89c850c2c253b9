import type * as JavaScriptCodecs from '../../src/lib/codecs/javascript-codecs';
import type { ArchivePorts } from '../../src/ports/archive-ports';
import type { FakeCorePorts } from './create-fake-core-ports';

/** The real JavaScript codecs, with the random source of the browser or Node. */
export function createFakeArchivePorts(_ports: FakeCorePorts): ArchivePorts {
  return {
    loadStreamCodecs() {
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- loads on first use
      const codecs: typeof JavaScriptCodecs = require('../../src/lib/codecs/javascript-codecs');
      return codecs.createJavaScriptCodecs((bytes) =>
        crypto.getRandomValues(bytes as Uint8Array<ArrayBuffer>),
      );
    },
  };
}
