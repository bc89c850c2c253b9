import { array, object, string } from 'yup';

import { getBaseName } from '../../../lib/files/index.ts';
import type { ArchiveSource, NamedFile } from './archive-listing.ts';

const pathsSchema = array(string().required()).required();
const filesSchema = array(
  object({ path: string().required(), name: string().required() }),
).required();

/** A link can carry any text, so an invalid parameter gives an empty list. */
function parseList<Item>(schema: { validateSync(value: unknown): Item[] }, json = ''): Item[] {
  try {
    return schema.validateSync(JSON.parse(json));
  } catch {
    return [];
  }
}

function toNamedFile(path: string): NamedFile {
  return { path, name: getBaseName(path) };
}

/** `pathsJson` is a JSON array of absolute paths. */
export function parseSourcePaths(pathsJson: string | undefined): NamedFile[] {
  return parseList(pathsSchema, pathsJson).map(toNamedFile);
}

/** `filesJson` is a JSON array of the files that the system picker returned. */
export function parseArchiveSource(path = '', filesJson?: string): ArchiveSource {
  const companions = parseList(filesSchema, filesJson);
  return { ...(companions.find((file) => file.path === path) ?? toNamedFile(path)), companions };
}
