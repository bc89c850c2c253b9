import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useUndoableSave } from '../../../ui';
import type { CodeRecord } from '../domain/code-record';
import { useCodesService } from './use-codes-service';

/** Returns a function that deletes a record at once and offers Undo in a toast. */
export function useDeleteRecord(): (record: CodeRecord) => void {
  const { t } = useTranslation('codes');
  const { history } = useCodesService();
  const saveUndoably = useUndoableSave();
  return (record) =>
    saveUndoably({
      icon: Trash,
      message: t('history.deleted'),
      writeChanges: () => history.deleteRecord(record),
    });
}
