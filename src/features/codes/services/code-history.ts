import { getLocalDate } from '../../../lib/calendar';
import type { ScannedCode } from '../../../lib/codes';
import type { Clock } from '../../../ports/clock';
import type { IdGenerator } from '../../../ports/id-generator';
import type { Database, LogDefinition } from '../../../storage';
import { codeRecordSchema, type CodeRecord, type ScanInput } from '../domain/code-record';
import { removeOtpSecrets } from '../domain/formats/otp';
import { parsePayload } from '../domain/parse-payload';

/** A log has one key for each day, so a long history adds few keys for startup to list. */
export const CODE_RECORDS: LogDefinition<CodeRecord> = {
  kind: 'log',
  name: 'codeRecords',
  schema: codeRecordSchema,
  isBackedUp: true,
};

export interface CodeHistoryDependencies {
  database: Database;
  clock: Clock;
  idGenerator: IdGenerator;
}

type RecordKey = Pick<CodeRecord, 'id' | 'date'>;

export function createCodeHistory({ database, clock, idGenerator }: CodeHistoryDependencies) {
  const log = database.getLog(CODE_RECORDS);
  let listing: { revision: number; records: readonly CodeRecord[] } | null = null;

  /** Returns every record, newest first, as the same array until the history changes. */
  function listRecords(): readonly CodeRecord[] {
    if (listing?.revision !== log.getRevision()) {
      const records = log.listDates().flatMap(log.getEntries).reverse();
      listing = { revision: log.getRevision(), records };
    }
    return listing.records;
  }

  function getRecord({ id, date }: RecordKey): CodeRecord | undefined {
    return log.getEntries(date).find((record) => record.id === id);
  }

  function addRecord(code: ScannedCode, scanInput: ScanInput | null): CodeRecord {
    const nowMs = clock.getNowMs();
    const content = removeOtpSecrets(code.content);
    const record: CodeRecord = {
      id: idGenerator.createId(),
      date: getLocalDate(nowMs, clock.getTimeZone()),
      createdAt: new Date(nowMs).toISOString(),
      source: scanInput === null ? 'create' : 'scan',
      scanInput,
      format: code.format,
      kind: parsePayload(content, code.format).kind,
      content,
      favorite: false,
    };
    log.setEntries(record.date, [...log.getEntries(record.date), record]);
    return record;
  }

  function setFavorite({ id, date }: RecordKey, favorite: boolean): void {
    const entries = log.getEntries(date);
    log.setEntries(
      date,
      entries.map((record) => (record.id === id ? { ...record, favorite } : record)),
    );
  }

  /** Returns a function that puts the record back at its index. */
  function deleteRecord({ id, date }: RecordKey): () => void {
    const entries = log.getEntries(date);
    const index = entries.findIndex((record) => record.id === id);
    const record = entries[index];
    log.setEntries(
      date,
      entries.filter((entry) => entry !== record),
    );
    return () => {
      if (record !== undefined && getRecord(record) === undefined) {
        const currentEntries = [...log.getEntries(date)];
        currentEntries.splice(index, 0, record);
        log.setEntries(date, currentEntries);
      }
    };
  }

  function clearHistory({ keepsFavorites }: { keepsFavorites: boolean }): void {
    database.runTransaction(() => {
      for (const date of log.listDates()) {
        const keptEntries = log
          .getEntries(date)
          .filter((record) => keepsFavorites && record.favorite);
        log.setEntries(date, keptEntries);
      }
    });
  }

  return {
    subscribe: log.subscribe,
    listRecords,
    getRecord,
    addScannedCode: (code: ScannedCode, scanInput: ScanInput) => addRecord(code, scanInput),
    addCreatedCode: (content: string) => addRecord({ format: 'qr', content }, null),
    setFavorite,
    deleteRecord,
    clearHistory,
  };
}
