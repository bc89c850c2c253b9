import { ar } from './messages/ar';
import { en } from './messages/en';

export { isArchiveName } from './domain/archive-name';
export * from './hooks/use-archives-service';
export { createArchivesService, type ArchivesService } from './services/archives-service';

export const archivesMessages = { en, ar };
