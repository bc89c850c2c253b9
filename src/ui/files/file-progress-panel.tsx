import { useTranslation } from 'react-i18next';

import type { FileProgress } from '../../lib/files';
import { formatDecimal } from '../../lib/numbers';
import { ProgressPanel } from '../feedback/progress';
import type { TintName } from '../theme/tints';

interface FileProgressPanelProps {
  action: 'copy' | 'move' | 'delete';
  progress: FileProgress;
  tint: TintName;
  onCancel: () => void;
}

/** Shows "Counting files" until `progress` has a total. */
export function FileProgressPanel({ action, progress, ...panelProps }: FileProgressPanelProps) {
  const { t } = useTranslation('files');
  const { processed, total } = progress;
  if (total.fileCount === 0) {
    return <ProgressPanel {...panelProps} label={t('progress.counting')} fraction={0} />;
  }
  const measure = total.sizeBytes > 0 ? 'sizeBytes' : 'fileCount';
  const label = t(`progress.${action}`, {
    index: formatDecimal(Math.min(processed.fileCount + 1, total.fileCount)),
    total: formatDecimal(total.fileCount),
  });
  return (
    <ProgressPanel {...panelProps} label={label} fraction={processed[measure] / total[measure]} />
  );
}
