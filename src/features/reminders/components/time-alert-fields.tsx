import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipGroup,
  DatePickerSheet,
  FieldError,
  ListGroup,
  ListRow,
  Section,
  useFormatter,
} from '../../../ui';
import type { AlertFieldsProps } from './alert-fields-props';
import { AlertStartFields } from './alert-start-fields';
import { RepeatDetailFields } from './repeat-detail-fields';

const REPEAT_TYPES = [
  'once',
  'daily',
  'weekly',
  'monthly',
  'yearly',
  'everyN',
  'nthWeekday',
  'hijriMonthly',
  'hijriYearly',
] as const;

function EndDateField({ form, error, onChange }: AlertFieldsProps) {
  const { t } = useTranslation('reminders');
  const formatter = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={CalendarX}
          title={t('alert.ends')}
          value={
            form.endDate === null
              ? t('alert.never')
              : formatter.formatDate(form.endDate, { hasYear: true })
          }
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {error === 'endsTooEarly' && <FieldError message={t('alert.errors.endsTooEarly')} />}
      {isPickerOpen && (
        <DatePickerSheet
          title={t('alert.ends')}
          selectedDate={form.endDate}
          minDate={form.date}
          onSelect={(endDate) => onChange({ endDate })}
          onClear={form.endDate === null ? undefined : () => onChange({ endDate: null })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function TimeAlertFields(props: AlertFieldsProps) {
  const { t } = useTranslation('reminders');
  const { form, onChange } = props;
  return (
    <>
      <AlertStartFields {...props} />
      <Section title={t('alert.repeat')}>
        <ChipGroup label={t('alert.repeat')} layout="wrap">
          {REPEAT_TYPES.map((repeat) => (
            <Chip
              key={repeat}
              label={t(`repeat.${repeat}`)}
              isSelected={repeat === form.repeat}
              onPress={() => onChange({ repeat })}
            />
          ))}
        </ChipGroup>
      </Section>
      <RepeatDetailFields {...props} />
      {form.repeat !== 'once' && <EndDateField {...props} />}
    </>
  );
}
