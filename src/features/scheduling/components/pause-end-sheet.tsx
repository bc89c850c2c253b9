import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, getLocalDate } from '../../../lib/calendar';
import {
  BottomSheet,
  DatePickerSheet,
  ListRow,
  SheetRows,
  useCurrentTime,
  useFormatter,
  useTrySave,
} from '../../../ui';
import { usePreferences } from '../../preferences';
import { getDatePauseEndMs, getHourPauseEndMs } from '../domain/pause-ends';
import { useSchedulingService } from '../hooks/use-scheduling-service';

export function PauseEndSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('scheduling');
  const { formatInstantTime } = useFormatter();
  const { nowMs, timeZone, today } = useCurrentTime();
  const { pausedUntil } = usePreferences();
  const { pauseUntil } = useSchedulingService();
  const trySave = useTrySave();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const tomorrow = addDays(today, 1);
  const endDate = pausedUntil && getLocalDate(Date.parse(pausedUntil), timeZone);
  const hourEndMs = getHourPauseEndMs(nowMs);
  const tomorrowStartMs = getDatePauseEndMs(tomorrow, timeZone);

  function selectEnd(endMs: number | null) {
    onClose();
    trySave(() => pauseUntil(endMs));
  }

  if (isPickingDate) {
    return (
      <DatePickerSheet
        title={t('pauseEnd.title')}
        selectedDate={endDate && endDate >= tomorrow ? endDate : null}
        minDate={tomorrow}
        onSelect={(date) => selectEnd(getDatePauseEndMs(date, timeZone))}
        onClose={() => setIsPickingDate(false)}
      />
    );
  }
  return (
    <BottomSheet title={t('pauseEnd.title')} onClose={onClose}>
      <SheetRows>
        <ListRow
          icon={Clock}
          title={t('pauseEnd.inOneHour')}
          value={formatInstantTime(hourEndMs)}
          onPress={() => selectEnd(hourEndMs)}
        />
        <ListRow
          icon={Sunrise}
          title={t('pauseEnd.tomorrow')}
          value={formatInstantTime(tomorrowStartMs)}
          onPress={() => selectEnd(tomorrowStartMs)}
        />
        <ListRow
          icon={CalendarDays}
          title={t('pauseEnd.onDate')}
          hasChevron
          onPress={() => setIsPickingDate(true)}
        />
        {pausedUntil !== undefined && (
          <ListRow
            icon={CirclePlay}
            title={t('pauseEnd.manually')}
            onPress={() => selectEnd(null)}
          />
        )}
      </SheetRows>
    </BottomSheet>
  );
}
