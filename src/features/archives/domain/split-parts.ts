/** Split sizes are decimal megabytes, like every size that the app shows. */
export const BYTES_PER_MEGABYTE = 1_000_000;
export const MIN_PART_SIZE_BYTES = 1 * BYTES_PER_MEGABYTE;

/** `a.z01`, `a.z02`, ... and finally `a.zip`. `partNumber` starts at 1. */
export function getDiskName(stem: string, partNumber: number): string {
  return `${stem}.z${String(partNumber).padStart(2, '0')}`;
}

export function listDiskNames(stem: string, partCount: number): string[] {
  const names = Array.from({ length: partCount - 1 }, (_, index) => getDiskName(stem, index + 1));
  return [...names, `${stem}.zip`];
}

/** `a.zip.001`, `a.zip.002`, ..., as 7-Zip cuts an ordinary ZIP. `partNumber` starts at 1. */
export function getVolumeName(stem: string, partNumber: number): string {
  return `${stem}.zip.${String(partNumber).padStart(3, '0')}`;
}

export function parsePartName(name: string): { scheme: 'disks' | 'volumes'; stem: string } | null {
  const [, stem, volumeSuffix] = /^(.+?)\.(?:(zip\.\d{3,})|z\d{2,})$/i.exec(name) ?? [];
  return stem === undefined ? null : { scheme: volumeSuffix ? 'volumes' : 'disks', stem };
}
