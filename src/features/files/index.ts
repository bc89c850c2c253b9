import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-files-service';
export { createFilesService, filesStorage } from './services/files-service';

export const filesMessages = { en, ar };
