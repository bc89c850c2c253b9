import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { FileTotals } from '../../../lib/files';
import { isolateLeftToRight } from '../../../lib/text';
import type { FileEntry } from '../../../ports/file-system';
import { ConfirmDialog, useFormatter } from '../../../ui';
import { getCountOptions } from '../../../ui/files/count-options';

interface DeleteDialogProps {
  entries: FileEntry[];
  total: FileTotals;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function DeleteDialog({ entries, total, onConfirm, onCancel }: DeleteDialogProps) {
  const { t } = useTranslation(['files', 'common']);
  const { formatByteSize } = useFormatter();
  const name = isolateLeftToRight(entries[0]?.name ?? '');
  const contents = { ...getCountOptions(total.fileCount), size: formatByteSize(total.sizeBytes) };
  return (
    <ConfirmDialog
      icon={Trash}
      title={t('delete.title', { ...getCountOptions(entries.length), name })}
      message={total.fileCount === 0 ? t('delete.noFiles') : t('delete.message', contents)}
      actions={[{ label: t('delete.confirm'), variant: 'destructive', onPress: onConfirm }]}
      onCancel={onCancel}
    />
  );
}
