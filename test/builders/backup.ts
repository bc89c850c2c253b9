import type { TestApp } from './create-test-app';

const BACKUP_PATH = '/storage/emulated/0/Download/backup.json';

export async function createBackupText({ ports, services }: TestApp): Promise<string> {
  await services.backup.createBackup({ destination: 'file' });
  return new TextDecoder().decode(ports.filePicker.exportedFiles.at(-1).bytes);
}

/** Makes `contents` the next file that the user picks. */
export function offerBackupFile({ ports }: TestApp, contents: string | Uint8Array, options?) {
  ports.fileSystem.putFile(BACKUP_PATH, contents, options);
  ports.filePicker.nextFilePaths = [BACKUP_PATH];
}

export async function restoreBackupFile(app: TestApp, contents: string | Uint8Array, options?) {
  const { backup } = app.services;
  offerBackupFile(app, contents, options);
  await backup.restoreBackup(await backup.readBackup(await backup.pickBackupFile()));
}
