import { getRandomValues } from 'expo-crypto';

import type * as JavaScriptCodecs from '../../lib/codecs/javascript-codecs';
import type { ArchivePorts } from '../../ports/archive-ports';

export function createIosArchivePorts(): ArchivePorts {
  return {
    // Access to a picked directory ends with the process.
    stagesInCache: true,
    loadStreamCodecs() {
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- loads on first use
      const codecs: typeof JavaScriptCodecs = require('../../lib/codecs/javascript-codecs');
      return codecs.createJavaScriptCodecs(getRandomValues);
    },
  };
}
