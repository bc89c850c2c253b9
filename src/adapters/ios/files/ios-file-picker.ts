import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';

import {
  copyFileContents,
  deleteTree,
  findAvailablePath,
  fromFileUri,
  getBaseName,
  joinPath,
} from '../../../lib/files';
import type { FilePicker } from '../../../ports/file-picker';
import { FileSystemError, type FileSystem } from '../../../ports/file-system';

/** Where expo-document-picker keeps its copies, below the cache directory. */
const COPY_DIRECTORY_NAME = 'DocumentPicker';

const SHEET_DISMISSAL_MS = 100;

async function pickDirectory(): Promise<string | null> {
  // A sheet that the caller has just closed would otherwise present the picker. React Native would
  // then dismiss the picker in place of the sheet, whose empty window blocks all input.
  await new Promise((resolve) => setTimeout(resolve, SHEET_DISMISSAL_MS));
  try {
    return fromFileUri((await Directory.pickDirectoryAsync()).uri);
  } catch (cause) {
    if ((cause as { code?: unknown } | null)?.code === 'ERR_FILE_PICKING_CANCELLED') {
      return null;
    }
    throw new FileSystemError('unknown', '', { cause });
  }
}

export function createIosFilePicker(fileSystem: FileSystem): FilePicker {
  let hasDeletedOldCopies = false;
  return {
    async pickFiles({ mimeTypes, allowsMultiple }) {
      if (!hasDeletedOldCopies) {
        hasDeletedOldCopies = true;
        await deleteTree(fileSystem, joinPath(fileSystem.cacheDirectory, COPY_DIRECTORY_NAME));
      }
      const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple });
      return (assets ?? []).map(({ uri, name, size }) => ({
        path: fromFileUri(uri),
        name,
        sizeBytes: size ?? 0,
      }));
    },
    pickDirectory,
    // The share sheet also offers Save to Files, but it does not report whether the user saved.
    async exportFile({ path }) {
      const directoryPath = await pickDirectory();
      if (directoryPath === null) {
        return false;
      }
      const targetPath = await findAvailablePath(fileSystem, directoryPath, getBaseName(path));
      await copyFileContents(fileSystem, path, targetPath, {
        uniqueId: randomUUID(),
        overwrite: false,
      });
      return true;
    },
  };
}
