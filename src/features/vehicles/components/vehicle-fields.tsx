import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Footnote, ListGroup, OptionRow, Section, TextField } from '../../../ui';
import { DateField } from '../../../ui/calendar/date-field';
import { MAX_PLATE_LENGTH, MAX_VEHICLE_NAME_LENGTH } from '../domain/vehicle';
import { DOCUMENT_TYPES, getExpiryField, type DocumentType } from '../domain/vehicle-document';
import { LEAD_DAYS_OPTIONS, type VehicleForm } from '../domain/vehicle-form';
import { describeInvalidDistance } from '../services/describe-vehicle';

interface FieldsProps {
  control: Control<VehicleForm>;
}

export function VehicleIdentityFields({
  control,
  hasOdometer,
}: FieldsProps & { hasOdometer: boolean }) {
  const { t } = useTranslation('vehicles');
  const name = useController({ control, name: 'name' });
  const plate = useController({ control, name: 'plate' });
  const odometer = useController({ control, name: 'odometerText' });
  const nameError =
    name.fieldState.error?.type === 'max'
      ? t('tooLong', { max: MAX_VEHICLE_NAME_LENGTH })
      : t('editor.nameRequired');
  return (
    <Card>
      <TextField
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        autoCapitalize="words"
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error && nameError}
      />
      <TextField
        label={t('editor.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={plate.field.value}
        onChangeText={plate.field.onChange}
        error={plate.fieldState.error && t('tooLong', { max: MAX_PLATE_LENGTH })}
      />
      {hasOdometer && (
        <TextField
          label={t('odometer.label')}
          unit={t('distanceUnit')}
          inputMode="numeric"
          value={odometer.field.value}
          onChangeText={odometer.field.onChange}
          error={odometer.fieldState.error && describeInvalidDistance(t)}
        />
      )}
    </Card>
  );
}

function ExpiryField({ control, type }: FieldsProps & { type: DocumentType }) {
  const { t } = useTranslation('vehicles');
  const { field } = useController({ control, name: getExpiryField(type) });
  return (
    <DateField
      label={t(`documents.names.${type}`)}
      icon={Calendar}
      date={field.value}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}

export function VehicleExpiryFields({ control }: FieldsProps) {
  const { t } = useTranslation('vehicles');
  const leadDays = useController({ control, name: 'leadDays' }).field;
  // A restored backup may hold a value that is not one of the usual options.
  const dayCounts = [...new Set([...LEAD_DAYS_OPTIONS, leadDays.value])];
  return (
    <Section title={t('editor.expiries')}>
      <Card>
        {DOCUMENT_TYPES.map((type) => (
          <ExpiryField key={type} control={control} type={type} />
        ))}
      </Card>
      <ListGroup>
        <OptionRow
          icon={Bell}
          title={t('editor.leadDays')}
          options={dayCounts.map((count) => ({
            value: count,
            label: t('editor.daysBefore', { count }),
          }))}
          value={leadDays.value}
          onSelect={leadDays.onChange}
        />
      </ListGroup>
      <Footnote>{t('editor.hint')}</Footnote>
    </Section>
  );
}
