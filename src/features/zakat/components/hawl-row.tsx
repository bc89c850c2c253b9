import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../../lib/calendar';
import {
  DatePickerSheet,
  IconTile,
  ListGroup,
  ListRow,
  useFormatter,
  useShowToast,
  useTrySave,
  useUndoableSave,
} from '../../../ui';
import { useHawl } from '../hooks/use-hawl';
import { useZakatService } from '../hooks/use-zakat-service';

export function HawlRow() {
  const { t } = useTranslation('zakat');
  const formatter = useFormatter();
  const zakat = useZakatService();
  const hawl = useHawl();
  const showToast = useShowToast();
  const trySave = useTrySave();
  const saveUndoably = useUndoableSave();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function setHawl(date: LocalDate): void {
    if (trySave(() => zakat.setHawl(date))) {
      showToast({ message: t('hawl.saved', { date: formatter.formatHijriDate(date) }) });
    }
  }

  const clearHawl = () =>
    saveUndoably({ message: t('hawl.cleared'), writeChanges: zakat.clearHawl });

  const subtitle =
    hawl === null
      ? t('hawl.notSet')
      : formatter.joinDetails(
          t('hawl.dates', {
            hijri: formatter.formatHijriDate(hawl.nextDate, { hasYear: true }),
            gregorian: formatter.formatDate(hawl.nextDate, { hasLongMonth: true }),
          }),
          hawl.isReminderEnabled ? null : t('hawl.reminderOff'),
        );
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={CalendarClock} tint="zakat" />}
          title={t('hawl.title')}
          subtitle={subtitle}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && (
        <DatePickerSheet
          title={t('hawl.pickerTitle')}
          selectedDate={hawl?.nextDate ?? null}
          onSelect={setHawl}
          onClear={hawl === null ? undefined : clearHawl}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
