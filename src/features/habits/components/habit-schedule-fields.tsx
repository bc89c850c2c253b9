import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  FieldError,
  Footnote,
  ListGroup,
  SPACING,
  Section,
  SwitchRow,
  WeekdayPicker,
  useFormatter,
} from '../../../ui';
import { TimeRow } from '../../../ui/lists/time-row';
import type { HabitDraft } from '../domain/habit';

const DEFAULT_REMINDER_TIME = '20:00';

export function HabitScheduleFields({ control }: { control: Control<HabitDraft> }) {
  const { t } = useTranslation('habits');
  const formatter = useFormatter();
  const days = useController({ control, name: 'days' });
  const { field: time, formState } = useController({ control, name: 'reminderTime' });
  const initialTime = formState.defaultValues?.reminderTime ?? DEFAULT_REMINDER_TIME;
  return (
    <>
      <Section title={t('editor.days')} detail={formatter.formatWeekdays(days.field.value)}>
        <Card gap={SPACING.sm} style={styles.days}>
          <WeekdayPicker
            label={t('editor.days')}
            selection="multiple"
            tint="habits"
            weekdays={days.field.value}
            onChange={days.field.onChange}
          />
          {days.fieldState.error && <FieldError message={t('editor.noDays')} />}
        </Card>
        <Footnote>{t('editor.hint')}</Footnote>
      </Section>
      <Section title={t('editor.reminder')}>
        <ListGroup>
          <SwitchRow
            icon={Bell}
            title={t('editor.remindMe')}
            isOn={time.value !== null}
            onChange={(isOn) => time.onChange(isOn ? initialTime : null)}
          />
          {time.value !== null && (
            <TimeRow
              icon={Clock}
              title={t('editor.time')}
              time={time.value}
              onChange={time.onChange}
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ days: { padding: SPACING.md } });
