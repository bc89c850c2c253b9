import { getLocalDateTime } from '../../../lib/calendar';
import type { Clock } from '../../../ports/clock';
import type { CodePorts } from '../../../ports/code-ports';
import type { FileSharer } from '../../../ports/file-sharer';
import type { FileSystem } from '../../../ports/file-system';

export interface PngExporterDependencies extends Pick<
  CodePorts,
  'photoLibrary' | 'photoSavePermission'
> {
  clock: Clock;
  fileSharer: FileSharer;
  fileSystem: FileSystem;
}

export function createPngExporter(dependencies: PngExporterDependencies) {
  const { clock, fileSharer, fileSystem, photoLibrary, photoSavePermission } = dependencies;

  /** The app that receives a shared file reads it later, so it stays until the next export. */
  async function prepareEmptyDirectory(): Promise<string> {
    const directoryPath = `${fileSystem.cacheDirectory}/qr-codes`;
    if ((await fileSystem.getEntry(directoryPath)) === null) {
      await fileSystem.createDirectory(directoryPath);
    }
    for (const { path } of await fileSystem.listDirectory(directoryPath)) {
      await fileSystem.deleteEntry(path);
    }
    return directoryPath;
  }

  /** The file name holds only the time, so that it reveals nothing about the content. */
  async function writeTemporaryPng(pngBytes: Uint8Array): Promise<string> {
    const dateTime = getLocalDateTime(clock.getNowMs(), clock.getTimeZone());
    const fileName = `QR-${dateTime.replace('T', '-').replace(':', '')}.png`;
    const path = `${await prepareEmptyDirectory()}/${fileName}`;
    const writer = await fileSystem.createWriter(path);
    try {
      await writer.writeBytes(pngBytes);
    } finally {
      await writer.close();
    }
    return path;
  }

  return {
    async savePng(pngBytes: Uint8Array): Promise<'saved' | 'denied'> {
      if ((await photoSavePermission.requestPermission()) !== 'granted') {
        return 'denied';
      }
      const path = await writeTemporaryPng(pngBytes);
      try {
        await photoLibrary.saveImage(path);
      } finally {
        await fileSystem.deleteEntry(path);
      }
      return 'saved';
    },
    async sharePng(pngBytes: Uint8Array): Promise<void> {
      await fileSharer.shareFiles([await writeTemporaryPng(pngBytes)], { mimeType: 'image/png' });
    },
  };
}
