import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimePickerProps } from '../../ports/time-picker';
import { BottomSheet, Button, useFormatter, useTheme } from '../../ui';
import { PICKER_TIME_ZONE, fromPickerDate, toPickerDate } from '../core/picker-time';

export function IosTimePicker({ title, initialTime, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { language } = useFormatter();
  const [time, setTime] = useState(initialTime);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        testID="time-wheel"
        mode="time"
        display="spinner"
        value={toPickerDate(time)}
        timeZoneName={PICKER_TIME_ZONE}
        locale={language === 'ar' ? 'ar@numbers=latn' : undefined}
        themeVariant={scheme}
        onValueChange={(_event, date) => setTime(fromPickerDate(date))}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('done')} onPress={() => onConfirm(time)} />
    </BottomSheet>
  );
}
