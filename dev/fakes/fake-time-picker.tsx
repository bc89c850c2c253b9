import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isLocalTime } from '../../src/lib/calendar';
import { normalizeDigits } from '../../src/lib/numbers';
import type { TimePickerProps } from '../../src/ports/time-picker';
import { BottomSheet, Button, TextField } from '../../src/ui';

export function FakeTimePicker({ title, initialTime, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialTime);
  const time = normalizeDigits(text).trim().padStart(5, '0');
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <TextField
        label="HH:mm"
        value={text}
        onChangeText={setText}
        autoFocus
        selectTextOnFocus
        isLeftToRight
      />
      <Button label={t('done')} isDisabled={!isLocalTime(time)} onPress={() => onConfirm(time)} />
    </BottomSheet>
  );
}
