import { countNameBytes } from '../../../lib/files/index.ts';
import type { InstalledApp } from '../../../lib/packages/installed-app.ts';

/** Leaves room, within the limit of 255 bytes, for a copy number and the extension. */
const MAX_STEM_BYTES = 200;
const FAT_RESERVED_CHARACTERS = /["*/:<>?\\|\u0000-\u001f\u007f]/g;
/** These could reorder the displayed name and disguise its extension. */
const DIRECTION_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export function hasSplitApks({ apkFiles }: InstalledApp): boolean {
  return apkFiles.length > 1;
}

function sanitizeNamePart(text: string): string {
  return text
    .replace(DIRECTION_CONTROLS, '')
    .replace(FAT_RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+|[ .]+$/g, '');
}

/** Returns `<name> <version>.apk`, or `.apks` for an app with split APKs. */
export function getApkFileName(app: InstalledApp): string {
  const name = sanitizeNamePart(app.name) || app.packageName;
  const version = sanitizeNamePart(app.versionName ?? '') || String(app.versionCode);
  const stemCharacters = [...`${name} ${version}`].slice(0, MAX_STEM_BYTES);
  while (countNameBytes(stemCharacters.join('')) > MAX_STEM_BYTES) {
    stemCharacters.pop();
  }
  return `${stemCharacters.join('')}.${hasSplitApks(app) ? 'apks' : 'apk'}`;
}
