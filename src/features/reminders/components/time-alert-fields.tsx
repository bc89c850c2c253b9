import { useTranslation } from 'react-i18next';

import {
  Card,
  Chip,
  ChipGroup,
  FieldError,
  Row,
  SPACING,
  Section,
  SegmentedControl,
  Stepper,
  Text,
  WeekdayPicker,
} from '../../../ui';
import { ORDINALS } from '../domain/alert';
import { INTERVAL_DAYS_RANGE } from '../domain/alert-form';
import { getOrdinalKey } from '../services/describe-alert';
import type { AlertFieldsProps } from './alert-fields-props';
import { AlertStartFields } from './alert-start-fields';

const REPEAT_TYPES = [
  'once',
  'daily',
  'weekly',
  'monthly',
  'yearly',
  'everyN',
  'nthWeekday',
] as const;

function IntervalFields({ form, error, onChange }: AlertFieldsProps) {
  const { t } = useTranslation(['reminders', 'common']);
  return (
    <Card style={{ paddingVertical: SPACING.md }}>
      <Row justify="space-between" style={{ flexWrap: 'wrap' }}>
        <Text>{t('alert.interval')}</Text>
        <Stepper
          label={t('alert.interval')}
          text={form.intervalText}
          onChangeText={(intervalText) => onChange({ intervalText })}
          range={INTERVAL_DAYS_RANGE}
          hasError={error === 'interval'}
        />
      </Row>
      {error === 'interval' && (
        <FieldError message={t('common:integerRange', INTERVAL_DAYS_RANGE)} />
      )}
    </Card>
  );
}

function NthWeekdayFields({ form, onChange }: AlertFieldsProps) {
  const { t } = useTranslation('reminders');
  return (
    <Card style={{ padding: SPACING.md }}>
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
    </Card>
  );
}

export function TimeAlertFields(props: AlertFieldsProps) {
  const { t } = useTranslation('reminders');
  const { form, onChange } = props;
  const repeatTypes = form.repeat === 'hijriYearly' ? [...REPEAT_TYPES, form.repeat] : REPEAT_TYPES;
  return (
    <>
      <AlertStartFields {...props} />
      <Section title={t('alert.repeat')}>
        <ChipGroup label={t('alert.repeat')} layout="wrap">
          {repeatTypes.map((repeat) => (
            <Chip
              key={repeat}
              label={t(`repeat.${repeat}`)}
              isSelected={repeat === form.repeat}
              onPress={() => onChange({ repeat })}
            />
          ))}
        </ChipGroup>
      </Section>
      {form.repeat === 'everyN' && <IntervalFields {...props} />}
      {form.repeat === 'nthWeekday' && <NthWeekdayFields {...props} />}
    </>
  );
}
