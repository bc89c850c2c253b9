import type { FileSharer } from '../../../ports/file-sharer';
import type { FileEntry } from '../../../ports/file-system';
import type { PermissionManager } from '../../../ports/permission-manager';
import type { Database, DocumentDefinition } from '../../../storage';
import {
  DEFAULT_LISTING_OPTIONS,
  listingOptionsSchema,
  type ListingOptions,
} from '../domain/listing-options';
import { removeNestedEntries } from '../domain/locations';
import { deleteEntries, type DeleteOptions } from './delete-entries';
import type { FileDependencies } from './operation-types';
import { renameEntry } from './rename-entry';
import { searchEntries, type SearchOptions } from './search-entries';
import { createThumbnailQueue } from './thumbnail-queue';
import { transferEntries, type TransferOptions } from './transfer-entries';
import { measureEntries } from './walk-tree';

const listingOptionsDefinition: DocumentDefinition<ListingOptions> = {
  kind: 'document',
  name: 'fileListingOptions',
  schema: listingOptionsSchema,
  isBackedUp: false,
};

export const filesStorage = [listingOptionsDefinition];

export type FilesService = ReturnType<typeof createFilesService>;

interface FilesDependencies extends FileDependencies {
  allFilesPermission: PermissionManager;
  database: Database;
  fileSharer: FileSharer;
}

export function createFilesService(dependencies: FilesDependencies) {
  const { allFilesPermission, database, fileSharer, fileSystem, idGenerator, sharedStorage } =
    dependencies;
  return {
    permission: allFilesPermission,
    listingOptions: database.getDocument(listingOptionsDefinition, DEFAULT_LISTING_OPTIONS),
    listVolumes: () => sharedStorage.listVolumes(),
    listDirectory: (path: string) => fileSystem.listDirectory(path),
    countChildren: (path: string) => sharedStorage.countChildren(path),
    getThumbnailUri: createThumbnailQueue((path) => sharedStorage.getThumbnailUri(path)),
    openFile: (path: string) => sharedStorage.openFile(path),
    shareFiles: (paths: string[]) => fileSharer.shareFiles(paths),
    createDirectory: (path: string) => fileSystem.createDirectory(path),
    renameEntry: (entry: FileEntry, newName: string) => renameEntry(fileSystem, entry, newName),
    searchEntries: (options: SearchOptions) => searchEntries(sharedStorage, options),
    measureEntries: (entries: readonly FileEntry[], signal: AbortSignal) =>
      measureEntries(sharedStorage, removeNestedEntries(entries), signal),
    transferEntries: (options: TransferOptions) =>
      transferEntries({ fileSystem, idGenerator, sharedStorage }, options),
    deleteEntries: (options: DeleteOptions) => deleteEntries(fileSystem, options),
  };
}
