import { useRouter } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';

import { IconTile, ListGroup, ListRow } from '../../../ui';
import { isDeliveryBlocked, listProblems, useHealthChecks } from '../../diagnostics';
import { DIAGNOSTICS_ROUTE } from '../../scheduling';

export function DiagnosticsRow() {
  const { t } = useTranslation('diagnostics');
  const router = useRouter();
  const checks = useHealthChecks();
  const problemCount = listProblems(checks ?? []).length;
  const tint = problemCount > 0 ? 'warning' : 'success';

  function getSubtitle(): string {
    if (checks === null) {
      return t('row.checking');
    }
    if (isDeliveryBlocked(checks)) {
      return t('row.blocked');
    }
    return problemCount > 0 ? t('row.problems', { count: problemCount }) : t('healthy.title');
  }

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={HeartPulse} tint={checks === null ? 'accent' : tint} size={44} />}
        title={t('title')}
        subtitle={getSubtitle()}
        subtitleTint={problemCount > 0 ? 'warning' : undefined}
        hasChevron
        onPress={() => router.push(DIAGNOSTICS_ROUTE)}
      />
    </ListGroup>
  );
}
