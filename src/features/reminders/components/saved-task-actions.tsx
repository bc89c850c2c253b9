import { useRouter } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, useCurrentTime, useFormatter, useShowToast } from '../../../ui';
import { useSchedulingService } from '../../scheduling';
import type { DueOccurrence } from '../domain/task-list';

interface SavedTaskActionsProps {
  taskId: string;
  nextOccurrence: DueOccurrence | undefined;
  onDelete: () => void;
}

export function SavedTaskActions({ taskId, nextOccurrence, onDelete }: SavedTaskActionsProps) {
  const { t } = useTranslation('reminders');
  const router = useRouter();
  const formatter = useFormatter();
  const { today } = useCurrentTime();
  const { skipOccurrence } = useSchedulingService();
  const showToast = useShowToast();
  return (
    <ListGroup>
      {nextOccurrence && (
        <ListRow
          icon={SkipForward}
          title={t('occurrence.skipNext')}
          value={formatter.formatRelativeInstant(nextOccurrence.fireAtMs, today)}
          onPress={() =>
            showToast({
              message: t('occurrence.skipped'),
              onUndo: skipOccurrence(nextOccurrence),
            })
          }
        />
      )}
      <ListRow
        icon={History}
        title={t('history.title')}
        hasChevron
        onPress={() => router.push({ pathname: '/reminder/history', params: { taskId } })}
      />
      <ListRow tint="danger" icon={Trash} title={t('editor.delete')} onPress={onDelete} />
    </ListGroup>
  );
}
