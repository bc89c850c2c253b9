import CircleAlert from 'lucide-react-native/icons/circle-alert';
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
import type { useStorageScan } from '../hooks/use-storage-scan';
import type { ScanProgress } from '../services/scan-storage';
import { ScanIntroduction } from './scan-introduction';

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

export function ScanStep({ scan }: { scan: ReturnType<typeof useStorageScan> }) {
  const { t } = useTranslation(['cleaner', 'common']);
  const { progress, hasFailed, startScan, cancelScan } = scan;
  const footer = progress ? (
    <Button variant="neutral" label={t('common:cancel')} onPress={cancelScan} />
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
