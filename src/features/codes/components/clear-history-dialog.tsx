import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../lib/numbers';
import { ConfirmDialog, useTrySave } from '../../../ui';
import type { CodeRecord } from '../domain/code-record';
import { useCodesService } from '../hooks/use-codes-service';

export function ClearHistoryDialog(props: { records: readonly CodeRecord[]; onClose: () => void }) {
  const { records, onClose } = props;
  const { t } = useTranslation('codes');
  const { history } = useCodesService();
  const trySave = useTrySave();
  const favoriteCount = records.filter(({ favorite }) => favorite).length;

  function clearHistory(options: { keepsFavorites: boolean }) {
    onClose();
    trySave(() => history.clearHistory(options));
  }

  const deleteAll = {
    label: t('history.clearConfirm'),
    variant: 'destructive' as const,
    onPress: () => clearHistory({ keepsFavorites: false }),
  };
  const keepFavorites = {
    label: t('history.clearKeepFavorites'),
    variant: 'secondary' as const,
    onPress: () => clearHistory({ keepsFavorites: true }),
  };
  const canKeepFavorites = favoriteCount > 0 && favoriteCount < records.length;
  return (
    <ConfirmDialog
      icon={Trash}
      title={t('history.clearTitle', {
        count: records.length,
        total: formatDecimal(records.length),
      })}
      message={t('history.clearMessage')}
      actions={canKeepFavorites ? [deleteAll, keepFavorites] : [deleteAll]}
      onCancel={onClose}
    />
  );
}
