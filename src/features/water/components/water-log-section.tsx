import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDecimal } from '../../../lib/numbers';
import {
  IconButton,
  ListGroup,
  ListRow,
  RowLayout,
  SPACING,
  Section,
  Text,
  useFormatter,
  useUndoableSave,
} from '../../../ui';
import type { WaterLog } from '../domain/water';
import { useWaterService } from '../hooks/use-water-service';

function WaterLogRow({ log }: { log: WaterLog }) {
  const { t } = useTranslation('water');
  const water = useWaterService();
  const saveUndoably = useUndoableSave();
  const amount = formatDecimal(log.ml);
  const time = useFormatter().formatInstantTime(Date.parse(log.at));

  function deleteLog() {
    const writeChanges = () => water.deleteLog(log);
    saveUndoably({ icon: Trash, message: t('log.deleted', { amount }), writeChanges });
  }

  return (
    <RowLayout minHeight={52}>
      <Text weight="500" style={styles.amount}>
        {t('amount', { amount })}
      </Text>
      <Text color="textSecondary">{time}</Text>
      <IconButton
        variant="plain"
        tint="neutral"
        icon={Trash}
        label={t('log.delete', { amount, time })}
        onPress={deleteLog}
        style={styles.deleteButton}
      />
    </RowLayout>
  );
}

/** `logs` are today's entries, oldest first; the section shows the newest first. */
export function WaterLogSection({ logs }: { logs: readonly WaterLog[] }) {
  const { t } = useTranslation(['water', 'common']);
  return (
    <Section title={t('common:date.today')}>
      <ListGroup>
        {logs.length === 0 && (
          <ListRow title={t('log.emptyTitle')} subtitle={t('log.emptyMessage')} />
        )}
        {[...logs].reverse().map((log) => (
          <WaterLogRow key={log.id} log={log} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  amount: { flex: 1 },
  deleteButton: { marginEnd: -SPACING.md },
});
