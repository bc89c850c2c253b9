import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  DatePickerSheet,
  FieldError,
  RADIUS,
  Row,
  SPACING,
  Text,
  useFormatter,
  useUiPorts,
} from '../../../ui';
import type { AlertFieldsProps } from './alert-fields-props';

export function AlertStartFields({ form, error, onChange }: AlertFieldsProps) {
  const { t } = useTranslation('reminders');
  const formatter = useFormatter();
  const { TimePicker } = useUiPorts();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const closePicker = () => setOpenPicker(null);

  const renderPickerButton = (picker: 'date' | 'time', text: string) => (
    <Button
      size="small"
      variant="neutral"
      label={text}
      accessibilityLabel={`${t(`alert.${picker}`)}: ${text}`}
      onPress={() => setOpenPicker(picker)}
      style={styles.pickerButton}
    />
  );

  return (
    <Card gap={SPACING.xs} style={styles.card}>
      <Row style={styles.row} justify="flex-end">
        <Text style={styles.label}>
          {form.repeat === 'once' ? t('alert.when') : t('alert.starts')}
        </Text>
        {renderPickerButton('date', formatter.formatDate(form.date, { hasYear: true }))}
        {renderPickerButton('time', formatter.formatTime(form.time))}
      </Row>
      {error === 'pastTime' && <FieldError message={t('alert.errors.pastTime')} />}
      {openPicker === 'date' && (
        <DatePickerSheet
          title={t('alert.date')}
          selectedDate={form.date}
          onSelect={(date) => onChange({ date, hijriYearlyDay: null })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'time' && (
        <TimePicker
          title={t('alert.time')}
          initialTime={form.time}
          onCancel={closePicker}
          onConfirm={(time) => {
            closePicker();
            onChange({ time });
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, paddingEnd: SPACING.sm },
  row: { flexWrap: 'wrap' },
  label: { flexGrow: 1 },
  pickerButton: { borderRadius: RADIUS.control, paddingHorizontal: SPACING.md },
});
