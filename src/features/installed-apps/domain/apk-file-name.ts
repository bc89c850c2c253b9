import { replaceInvalidCharacters, truncateName } from '../../../lib/files/index.ts';
import type { InstalledApp } from '../../../lib/packages/installed-app.ts';
import { removeDirectionMarks } from '../../../lib/text/index.ts';

/** Leaves room, within the limit of 255 bytes, for a copy number and the extension. */
const MAX_STEM_BYTES = 200;

export function hasSplitApks({ apkFiles }: InstalledApp): boolean {
  return apkFiles.length > 1;
}

function sanitizeNamePart(text: string): string {
  return replaceInvalidCharacters(removeDirectionMarks(text), ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+|[ .]+$/g, '');
}

/** Returns `<name> <version>.apk`, or `.apks` for an app with split APKs. */
export function getApkFileName(app: InstalledApp): string {
  const name = sanitizeNamePart(app.name) || app.packageName;
  const version = sanitizeNamePart(app.versionName ?? '') || String(app.versionCode);
  const stem = truncateName(`${name} ${version}`, MAX_STEM_BYTES);
  return `${stem}.${hasSplitApks(app) ? 'apks' : 'apk'}`;
}
