import { useState } from 'react';

import { useTrySave } from '../../../ui';
import type { CodeRecord } from '../domain/code-record';
import { useCodesService } from './use-codes-service';

/** Adds `content` to the history at most once while the creator is open, and holds its star. */
export function useCreatedRecord(content: string | null) {
  const { history } = useCodesService();
  const trySave = useTrySave();
  const [recordsByContent, setRecordsByContent] = useState(new Map<string | null, CodeRecord>());
  const [isFavoritePending, setIsFavoritePending] = useState(false);
  const record = recordsByContent.get(content);
  const isFavorite = record?.favorite ?? isFavoritePending;

  function storeFavorite(target: CodeRecord, favorite: boolean): void {
    history.setFavorite(target, favorite);
    setRecordsByContent((records) => new Map(records).set(content, { ...target, favorite }));
  }

  function addRecord(): void {
    if (content !== null && record === undefined) {
      trySave(() => storeFavorite(history.addCreatedCode(content), isFavoritePending));
      setIsFavoritePending(false);
    }
  }

  function toggleFavorite(): void {
    if (record === undefined) {
      setIsFavoritePending(!isFavoritePending);
    } else {
      trySave(() => storeFavorite(record, !isFavorite));
    }
  }

  return { isRecorded: record !== undefined, isFavorite, addRecord, toggleFavorite };
}
