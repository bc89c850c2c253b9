import { ar } from './messages/ar';
import { en } from './messages/en';

export { ArchiveError, type ArchiveFailure } from './domain/archive-error';
export { isArchiveName } from './domain/archive-name';
export * from './hooks/use-archives-service';
export {
  createArchivesService,
  archivesStorage,
  type ArchivesService,
} from './services/archives-service';
export type { ArchiveProgress } from './services/engine/types';

export const archivesMessages = { en, ar };
