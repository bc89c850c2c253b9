import { boolean, object, string, type InferType } from 'yup';

import { findNameProblem, splitExtension } from '../../../lib/files/index.ts';
import { parseIntegerInRange } from '../../../lib/numbers/index.ts';
import type { NamedFile } from './archive-listing.ts';
import { BYTES_PER_MEGABYTE } from './split-parts.ts';

/** 4,000 MB stays below the largest file of a FAT32 memory card. */
export const PART_SIZE_RANGE_MB = { min: 1, max: 4000 };

export type ZipNameError = 'empty' | 'invalidCharacter' | 'tooLong';

/** Accepts a name that was typed with or without `.zip`. */
export function toZipFileName(name: string): string {
  return `${name.trim().replace(/\.zip$/i, '')}.zip`;
}

/** The message of a name error is a `ZipNameError`. */
export const zipFormSchema = object({
  name: string()
    .defined()
    .test((name, context) => {
      const fileName = toZipFileName(name);
      const message = fileName === '.zip' ? 'empty' : findNameProblem(fileName);
      return message === null || context.createError({ message });
    }),
  isEncrypted: boolean().defined(),
  password: string()
    .defined()
    .when('isEncrypted', { is: true, then: (schema) => schema.required() }),
  isSplit: boolean().defined(),
  partSizeText: string()
    .defined()
    .when('isSplit', {
      is: true,
      then: (schema) => schema.test((text) => parsePartSizeBytes(text) !== null),
    }),
});

export type ZipForm = InferType<typeof zipFormSchema>;

export function parsePartSizeBytes(partSizeText: string): number | null {
  const partSizeMb = parseIntegerInRange(partSizeText, PART_SIZE_RANGE_MB);
  return partSizeMb === null ? null : partSizeMb * BYTES_PER_MEGABYTE;
}

export function toZipSettings(form: ZipForm) {
  return {
    fileName: toZipFileName(form.name),
    password: form.isEncrypted ? form.password : undefined,
    partSizeBytes: (form.isSplit && parsePartSizeBytes(form.partSizeText)) || undefined,
  };
}

/** Names a ZIP of one source after it. Returns null for several. */
export function suggestZipName(sources: NamedFile[]): string | null {
  const [source] = sources;
  return source && sources.length === 1 ? splitExtension(source.name).stem : null;
}
