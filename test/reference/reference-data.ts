import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const REFERENCE_DATA_DIRECTORY = path.resolve(
  process.env.REFERENCE_DATA_DIR ?? '../shared/reference',
);

export function getReferencePath(relativePath: string): string {
  if (!existsSync(REFERENCE_DATA_DIRECTORY)) {
    throw new Error(
      `REFERENCE_DATA_DIR must name a directory, received ${REFERENCE_DATA_DIRECTORY}`,
    );
  }
  return path.join(REFERENCE_DATA_DIRECTORY, relativePath);
}

export function readReferenceJson(relativePath: string) {
  return JSON.parse(readFileSync(getReferencePath(relativePath), 'utf8'));
}

/** The reference CSV files have a header row and no quoted fields. */
export function readReferenceCsv(relativePath: string): Record<string, string>[] {
  const text = readFileSync(getReferencePath(relativePath), 'utf8');
  const [header, ...rows] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((fields) =>
    Object.fromEntries(header.map((name, index) => [name, fields[index]])),
  );
}
