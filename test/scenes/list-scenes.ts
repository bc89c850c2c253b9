import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Scene } from './scene';

/** Returns the `scenes` export of every `*-scenes.ts` file in this directory. */
export function listScenes(): Scene[] {
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('-scenes.ts') && fileName !== 'list-scenes.ts')
    .flatMap((fileName) => createRequire(__filename)(`./${fileName}`).scenes);
}
