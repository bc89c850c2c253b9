const ARCHIVE_SUFFIX = /\.(zip(\.\d{3,})?|z\d{2,}|(tar\.)?(gz|bz2|xz)|tar|tgz|tbz2?|txz)$/i;

/** True for every file that the viewer opens, including any part of a split ZIP. */
export function isArchiveName(name: string): boolean {
  return ARCHIVE_SUFFIX.test(name);
}

/** `photos.tar.gz` gives `photos`, and `notes.txt.gz` gives `notes.txt`. */
export function removeArchiveSuffix(name: string): string {
  return name.replace(ARCHIVE_SUFFIX, '') || name;
}
