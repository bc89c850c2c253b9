const EXTENSIONS_BY_FILE_TYPE = {
  app: 'apk apks xapk',
  archive: '7z bz2 gz rar tar tbz2 tgz txz xz zip',
  audio: 'aac amr flac m4a mp3 oga ogg opus wav',
  code: 'css html js json xml yaml yml',
  document: 'doc docx epub odp odt pdf ppt pptx rtf',
  image: 'avif bmp dng gif heic heif jpeg jpg png webp',
  spreadsheet: 'csv ods xls xlsx',
  text: 'ics log md srt txt vcf',
  video: '3gp avi m4v mkv mov mp4 webm',
};

export type FileType = keyof typeof EXTENSIONS_BY_FILE_TYPE | 'other';

const FILE_TYPE_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS_BY_FILE_TYPE).flatMap(([fileType, extensions]) =>
    extensions.split(' ').map((extension) => [extension, fileType as FileType]),
  ),
);

/** Returns the last extension in lower case and without its dot, or an empty string. */
export function getExtension(name: string): string {
  const dotIndex = name.lastIndexOf('.');
  return dotIndex > 0 ? name.slice(dotIndex + 1).toLowerCase() : '';
}

export function getFileType(name: string): FileType {
  return FILE_TYPE_BY_EXTENSION.get(getExtension(name)) ?? 'other';
}
