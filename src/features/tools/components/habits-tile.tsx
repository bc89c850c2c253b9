import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';

import { useCurrentTime, useRecords } from '../../../ui';
import { HABITS_ROUTE, useHabitsService } from '../../habits';
import { TileRing } from './tile-ring';
import { ValueTile } from './tool-tiles';

export function HabitsTile() {
  const { t } = useTranslation('habits');
  const habits = useHabitsService();
  const hasHabits = useRecords(habits.habits).length > 0;
  const { doneCount, dueCount } = habits.getProgress(useCurrentTime().today);
  const tile = { icon: Flame, tint: 'habits', label: t('title'), route: HABITS_ROUTE } as const;

  if (!hasHabits) {
    return <ValueTile {...tile} value={t('tile.start')} detail={t('tile.startDetail')} />;
  }
  if (dueCount === 0) {
    return <ValueTile {...tile} value={t('list.restDay')} detail={t('tile.nothingToday')} />;
  }
  return (
    <ValueTile
      {...tile}
      value={t('tile.progress', { done: doneCount, due: dueCount })}
      detail={t('tile.doneToday')}
      accessory={<TileRing tint="habits" label={tile.label} fraction={doneCount / dueCount} />}
    />
  );
}
