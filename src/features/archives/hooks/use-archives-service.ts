import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { ArchivesService } from '../services/archives-service';

export const ArchivesContext = createContext<ArchivesService | null>(null);

export function useArchivesService(): ArchivesService {
  return useRequiredContext(ArchivesContext, 'ArchivesContext');
}
