import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../lib/numbers';
import {
  Button,
  Column,
  EmptyState,
  NavigationHeader,
  ProgressRing,
  Screen,
  SPACING,
  Text,
  useFormatter,
} from '../../../ui';
import { useFileOperation } from '../../../ui/files/use-file-operation';
import type { ScanResult } from '../domain/scan-result';
import { useCleanerService } from '../hooks/use-cleaner-service';
import type { ScanProgress } from '../services/scan-storage';
import { ScanIntroduction } from './scan-introduction';

const INITIAL_PROGRESS: ScanProgress = { phase: 'listing', fileCount: 0, fraction: 0 };

function ScanIndicator({ phase, fileCount, fraction }: ScanProgress) {
  const { t } = useTranslation('cleaner');
  const { formatPercent } = useFormatter();
  const label = t(`scan.${phase}`);
  return (
    <Column align="center" justify="center" gap={SPACING.xxl} isFlexible>
      <ProgressRing size={176} strokeWidth={14} tint="cleaner" label={label} fraction={fraction}>
        <Text variant="display">{formatPercent(fraction)}</Text>
      </ProgressRing>
      <Column gap={6}>
        <Text variant="title" align="center">
          {label}
        </Text>
        <Text color="textSecondary" align="center">
          {t('scan.fileCount', { number: formatDecimal(fileCount) })}
        </Text>
      </Column>
    </Column>
  );
}

interface ScanStepProps {
  /** Skips the introduction, which the user has already seen. */
  isRescan: boolean;
  onScanned: (result: ScanResult) => void;
}

export function ScanStep({ isRescan, onScanned }: ScanStepProps) {
  const { t } = useTranslation(['cleaner', 'common']);
  const cleaner = useCleanerService();
  const { progress, runOperation, cancelOperation } = useFileOperation<ScanProgress>();
  const [hasFailed, setHasFailed] = useState(false);

  async function startScan() {
    const outcome = await runOperation(INITIAL_PROGRESS, cleaner.scanStorage);
    setHasFailed(outcome.status === 'failed');
    if (outcome.status === 'completed') {
      onScanned(outcome.value);
    }
  }

  const startRescan = useEffectEvent(() => isRescan && startScan());
  useEffect(() => void startRescan(), []);

  const footer = progress ? (
    <Button variant="neutral" label={t('common:cancel')} onPress={cancelOperation} />
  ) : (
    <Button label={hasFailed ? t('common:retry') : t('start.action')} onPress={startScan} />
  );
  return (
    <Screen header={<NavigationHeader title={t('title')} />} footer={footer}>
      {progress && <ScanIndicator {...progress} />}
      {!progress && hasFailed && (
        <EmptyState
          icon={CircleAlert}
          tint="danger"
          title={t('scan.failedTitle')}
          message={t('scan.failedMessage')}
        />
      )}
      {!progress && !hasFailed && <ScanIntroduction />}
    </Screen>
  );
}
