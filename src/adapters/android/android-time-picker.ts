import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { uses24HourClock } from 'react-native-localize';

import type { TimePickerProps } from '../../ports/time-picker';
import { PICKER_TIME_ZONE, fromPickerDate, toPickerDate } from '../core/picker-time';

export function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerDate(initialTime),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock(),
      positiveButton: { label: t('done') },
      negativeButton: { label: t('cancel') },
      onValueChange: (_event, date) => onConfirm(fromPickerDate(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}
