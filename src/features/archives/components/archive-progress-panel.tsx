import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../lib/numbers';
import { ProgressPanel } from '../../../ui';
import type { ArchiveProgress } from '../services/engine/types';

interface ArchiveProgressPanelProps {
  action: 'open' | 'preview' | 'extract' | 'create';
  progress: ArchiveProgress;
  onCancel: () => void;
}

export function ArchiveProgressPanel({ action, progress, onCancel }: ArchiveProgressPanelProps) {
  const { t } = useTranslation('archives');
  const { completedCount, totalCount, completedBytes, totalBytes } = progress;
  const fraction =
    totalBytes > 0 ? completedBytes / totalBytes : completedCount / (totalCount || 1);

  function getLabel(): string {
    if (action === 'open' || action === 'preview') {
      return t('progress.opening');
    }
    const position = Math.min(completedCount + 1, totalCount);
    return totalCount === 0
      ? t('progress.preparing')
      : t(`progress.${action}`, {
          position: formatDecimal(position),
          total: formatDecimal(totalCount),
        });
  }

  return (
    <ProgressPanel tint="archives" label={getLabel()} fraction={fraction} onCancel={onCancel} />
  );
}
