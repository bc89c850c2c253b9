import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { addDays } from '../../../lib/calendar';
import { formatDecimal } from '../../../lib/numbers';
import { Card, Column, Footnote, Section, SegmentedControl, TextField } from '../../../ui';
import { DateField } from '../../../ui/calendar/date-field';
import {
  resolveNextDue,
  type ServiceForm,
  type ServiceFormContext,
  type ServiceFormErrors,
} from '../domain/service-form';
import {
  MAX_SERVICE_COST,
  MAX_SERVICE_NOTES_LENGTH,
  SERVICE_TYPES,
} from '../domain/service-record';
import { DUE_MARGIN_KM } from '../domain/upcoming-service';
import { describeInvalidDistance, formatDistance } from '../services/describe-vehicle';

/** The two next-due fields stack when each would be narrower, at the default text size. */
const MIN_FIELD_WIDTH = 140;

interface ServiceFieldsProps {
  form: ServiceForm;
  errors: ServiceFormErrors;
  onChange: (changes: Partial<ServiceForm>) => void;
}

export function ServiceDetailFields(props: ServiceFieldsProps & { context: ServiceFormContext }) {
  const { form, errors, onChange, context } = props;
  const { t } = useTranslation('vehicles');
  const odometerErrors = {
    invalid: describeInvalidDistance(t),
    tooLow: t('odometer.tooLow', { distance: formatDistance(context.lastReadingKm, t) }),
  };
  return (
    <>
      <SegmentedControl
        label={t('service.type')}
        options={SERVICE_TYPES.map((value) => ({ value, label: t(`service.types.${value}`) }))}
        value={form.type}
        onChange={(type) => onChange({ type })}
      />
      <Card>
        <DateField
          label={t('service.date')}
          icon={Calendar}
          date={form.date}
          maxDate={context.today}
          onChange={(date) => onChange({ date })}
        />
        <TextField
          label={t('odometer.label')}
          unit={t('distanceUnit')}
          inputMode="numeric"
          selectTextOnFocus
          value={form.odometerText}
          onChangeText={(odometerText) => onChange({ odometerText })}
          error={errors.odometer && odometerErrors[errors.odometer]}
        />
        <TextField
          label={t('service.cost')}
          unit={t('costUnit')}
          inputMode="decimal"
          value={form.costText}
          onChangeText={(costText) => onChange({ costText })}
          error={errors.cost && t('service.costInvalid', { max: formatDecimal(MAX_SERVICE_COST) })}
        />
        <TextField
          label={t('service.notes')}
          value={form.notes}
          onChangeText={(notes) => onChange({ notes })}
          error={errors.notes && t('tooLong', { max: MAX_SERVICE_NOTES_LENGTH })}
        />
      </Card>
    </>
  );
}

export function NextDueFields({ form, errors, onChange }: ServiceFieldsProps) {
  const { t } = useTranslation('vehicles');
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  const nextDue = resolveNextDue(form);
  const distanceErrors = {
    invalid: describeInvalidDistance(t),
    tooLow: t('service.nextDueKmTooLow'),
  };
  return (
    <Section title={t('service.next')} detail={t('service.nextDetail')}>
      <Card style={styles.fieldPair}>
        <Column style={fieldStyle}>
          <TextField
            label={t('service.nextDueKm')}
            unit={t('distanceUnit')}
            inputMode="numeric"
            selectTextOnFocus
            value={nextDue.nextDueKmText}
            onChangeText={(nextDueKmText) => onChange({ nextDueKmText })}
            error={errors.nextDueKm && distanceErrors[errors.nextDueKm]}
          />
        </Column>
        <Column style={fieldStyle}>
          <DateField
            label={t('service.nextDueDate')}
            date={nextDue.nextDueDate}
            minDate={addDays(form.date, 1)}
            onChange={(nextDueDate) => onChange({ nextDueDate })}
            onClear={() => onChange({ nextDueDate: null })}
            error={errors.nextDueDate && t('service.nextDueDateTooEarly')}
          />
        </Column>
      </Card>
      <Footnote>{t('service.hint', { distance: formatDistance(DUE_MARGIN_KM, t) })}</Footnote>
    </Section>
  );
}

const styles = StyleSheet.create({
  fieldPair: { flexDirection: 'row', flexWrap: 'wrap' },
});
