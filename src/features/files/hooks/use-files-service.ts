import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { FilesService } from '../services/files-service';

export const FilesContext = createContext<FilesService | null>(null);

export function useFilesService(): FilesService {
  return useRequiredContext(FilesContext, 'FilesContext');
}
