import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, SPACING, Text } from '../../../ui';

export function HealthSummary({ problemCount }: { problemCount: number }) {
  const { t } = useTranslation('diagnostics');
  const isHealthy = problemCount === 0;
  return (
    <Column align="center" gap={SPACING.sm} style={styles.summary}>
      <IconTile icon={HeartPulse} tint={isHealthy ? 'success' : 'warning'} size={64} />
      <Column gap={2} aria-live="polite">
        <Text role="heading" variant="title" align="center">
          {isHealthy ? t('healthy.title') : t('problems.title', { count: problemCount })}
        </Text>
        <Text color="textSecondary" align="center">
          {isHealthy ? t('healthy.message') : t('problems.message', { count: problemCount })}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: SPACING.sm } });
