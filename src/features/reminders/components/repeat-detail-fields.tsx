import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getWeekday } from '../../../lib/calendar';
import {
  Button,
  Card,
  FieldError,
  Row,
  SPACING,
  SegmentedControl,
  Stepper,
  Switch,
  TOUCH_TARGET_SIZE,
  Text,
  WeekdayPicker,
} from '../../../ui';
import { MONTH_INTERVAL_RANGE, ORDINALS, WEEK_INTERVAL_RANGE } from '../domain/alert';
import { DAY_INTERVAL_RANGE } from '../domain/parse-alert-form';
import { getOrdinalKey } from '../services/describe-alert';
import type { AlertFieldsProps } from './alert-fields-props';
import { HijriDayPicker } from './hijri-day-picker';

const WORKING_WEEKDAYS = [0, 1, 2, 3, 4];
const INTERVAL_RANGES = {
  dayIntervalText: DAY_INTERVAL_RANGE,
  weekIntervalText: WEEK_INTERVAL_RANGE,
  monthIntervalText: MONTH_INTERVAL_RANGE,
};

function IntervalField({
  field,
  form,
  error,
  onChange,
}: AlertFieldsProps & { field: keyof typeof INTERVAL_RANGES }) {
  const { t } = useTranslation(['reminders', 'common']);
  const label = t(`alert.intervals.${field}`);
  return (
    <>
      <Row style={styles.labelledRow}>
        <Text style={styles.label}>{label}</Text>
        <Stepper
          label={label}
          text={form[field]}
          onChangeText={(text) => onChange({ [field]: text })}
          range={INTERVAL_RANGES[field]}
          hasError={error === 'interval'}
        />
      </Row>
      {error === 'interval' && (
        <FieldError message={t('common:integerRange', INTERVAL_RANGES[field])} />
      )}
    </>
  );
}

function WeeklyFields(props: AlertFieldsProps) {
  const { t } = useTranslation('reminders');
  const { form, onChange } = props;
  return (
    <>
      <WeekdayPicker
        label={t('alert.days')}
        selection="multiple"
        weekdays={form.weeklyDays ?? [getWeekday(form.date)]}
        onChange={(weeklyDays) => onChange({ weeklyDays })}
      />
      <Button
        size="small"
        variant="secondary"
        label={t('alert.workingWeek')}
        onPress={() => onChange({ weeklyDays: WORKING_WEEKDAYS })}
      />
      <IntervalField {...props} field="weekIntervalText" />
    </>
  );
}

function MonthlyFields(props: AlertFieldsProps) {
  const { t } = useTranslation('reminders');
  return (
    <>
      <IntervalField {...props} field="monthIntervalText" />
      <Row style={styles.labelledRow}>
        <Text style={styles.label}>{t('alert.lastDay')}</Text>
        <Switch
          label={t('alert.lastDay')}
          isOn={props.form.isLastDay}
          onChange={(isLastDay) => props.onChange({ isLastDay })}
        />
      </Row>
    </>
  );
}

function NthWeekdayFields({ form, onChange }: AlertFieldsProps) {
  const { t } = useTranslation('reminders');
  return (
    <>
      <SegmentedControl<number>
        label={t('alert.ordinal')}
        options={ORDINALS.map((value) => ({ value, label: t(`ordinals.${getOrdinalKey(value)}`) }))}
        value={form.ordinal}
        onChange={(ordinal) => onChange({ ordinal })}
      />
      <WeekdayPicker
        label={t('alert.days')}
        selection="single"
        weekdays={[form.weekday]}
        onChange={([weekday = 0]) => onChange({ weekday })}
      />
    </>
  );
}

function renderFields(props: AlertFieldsProps) {
  switch (props.form.repeat) {
    case 'weekly':
      return <WeeklyFields {...props} />;
    case 'monthly':
      return <MonthlyFields {...props} />;
    case 'everyN':
      return <IntervalField {...props} field="dayIntervalText" />;
    case 'nthWeekday':
      return <NthWeekdayFields {...props} />;
    case 'hijriMonthly':
      return (
        <HijriDayPicker
          days={props.form.hijriDays}
          onChange={(hijriDays) => props.onChange({ hijriDays })}
        />
      );
    default:
      return null;
  }
}

/** The fields that only the chosen repeat type has. */
export function RepeatDetailFields(props: AlertFieldsProps) {
  const { t } = useTranslation('reminders');
  const fields = renderFields(props);
  return (
    fields && (
      <Card gap={SPACING.sm} style={styles.card}>
        {fields}
        {props.error === 'noDays' && <FieldError message={t('alert.errors.noDays')} />}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  labelledRow: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.xs },
  label: { flex: 1 },
});
