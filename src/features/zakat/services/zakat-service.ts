import type { IdGenerator } from '../../../ports/id-generator';
import type { ZakatAssessment } from '../domain/calculate-zakat';
import { EMPTY_WORKSHEET } from '../domain/worksheet';
import { createHawlService, type HawlDependencies } from './hawl-service';
import { entriesDefinition, worksheetDefinition } from './zakat-storage';

export type ZakatService = ReturnType<typeof createZakatService>;

export function createZakatService(dependencies: HawlDependencies & { idGenerator: IdGenerator }) {
  const { clock, database, idGenerator } = dependencies;
  const entries = database.getCollection(entriesDefinition);

  return {
    ...createHawlService(dependencies),
    worksheet: database.getDocument(worksheetDefinition, EMPTY_WORKSHEET),
    entries,

    saveEntry({ assetsQar, debtsQar, nisabQar, dueQar }: ZakatAssessment): void {
      const date = new Date(clock.getNowMs()).toISOString();
      entries.putRecord({
        id: idGenerator.createId(),
        date,
        assetsQar,
        debtsQar,
        nisabQar,
        dueQar,
      });
    },

    /** Returns a function that undoes the deletion. */
    deleteEntry(entryId: string): () => void {
      const deletedRows = entries.deleteRecord(entryId);
      return () => database.restoreRows(deletedRows);
    },
  };
}
