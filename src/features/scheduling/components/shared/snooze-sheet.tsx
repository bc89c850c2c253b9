import { useTranslation } from 'react-i18next';

import { MS_PER_MINUTE } from '../../../../lib/calendar';
import {
  BottomSheet,
  ListRow,
  SheetRows,
  useCurrentTime,
  useFormatter,
  useUiPorts,
} from '../../../../ui';
import { usePreferences } from '../../../preferences';
import { useSchedulingService } from '../../hooks/use-scheduling-service';

const SNOOZE_CHOICES_MIN = [5, 15, 30, 60, 180];
/** Leaves time to pray before the reminder returns. */
const AFTER_PRAYER_DELAY_MS = 20 * MS_PER_MINUTE;

interface SnoozeSheetProps {
  onSelect: (untilMs: number) => void;
  onClose: () => void;
}

export function SnoozeSheet({ onSelect, onClose }: SnoozeSheetProps) {
  const { t } = useTranslation('scheduling');
  const formatter = useFormatter();
  const { clock } = useUiPorts();
  const { nowMs } = useCurrentTime();
  const { snoozeMin } = usePreferences();
  const nextPrayer = useSchedulingService().findNextPrayer(nowMs);
  const choicesMin = [...new Set([snoozeMin, ...SNOOZE_CHOICES_MIN])].sort(
    (first, second) => first - second,
  );

  function selectEnd(untilMs: number) {
    onClose();
    onSelect(untilMs);
  }

  return (
    <BottomSheet title={t('snooze.title')} onClose={onClose}>
      <SheetRows>
        {choicesMin.map((minuteCount) => (
          <ListRow
            key={minuteCount}
            title={t('snooze.duration', { duration: formatter.formatDuration(minuteCount) })}
            value={formatter.formatInstantTime(nowMs + minuteCount * MS_PER_MINUTE)}
            onPress={() => selectEnd(clock.getNowMs() + minuteCount * MS_PER_MINUTE)}
          />
        ))}
        {nextPrayer && (
          <ListRow
            title={t('snooze.afterPrayer', { prayer: nextPrayer.name })}
            value={formatter.formatInstantTime(nextPrayer.instantMs + AFTER_PRAYER_DELAY_MS)}
            onPress={() => selectEnd(nextPrayer.instantMs + AFTER_PRAYER_DELAY_MS)}
          />
        )}
      </SheetRows>
    </BottomSheet>
  );
}
