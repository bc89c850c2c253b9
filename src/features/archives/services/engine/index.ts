export { configureZipJs } from './configure-zip-js';
export { createZip } from './create-zip';
export { extractArchive } from './extract-archive';
export { openArchive } from './open-archive';
export { readPreview } from './read-preview';
export { readSmallZipEntry } from './read-small-zip-entry';
export { createSequentialBatchWriter } from './write-files';
