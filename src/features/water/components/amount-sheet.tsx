import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimal, parseIntegerInRange } from '../../../lib/numbers';
import { BottomSheet, Button, TextField } from '../../../ui';
import { AMOUNT_ML_RANGE } from '../domain/water';

interface AmountSheetProps {
  title: string;
  submitLabel: string;
  initialAmountMl?: number;
  onSubmit: (amountMl: number) => void;
  onClose: () => void;
}

/** Submitting a valid amount closes the sheet. */
export function AmountSheet({ title, submitLabel, onClose, ...props }: AmountSheetProps) {
  const { t } = useTranslation(['water', 'common']);
  const [text, setText] = useState(String(props.initialAmountMl ?? ''));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const amountMl = parseIntegerInRange(text, AMOUNT_ML_RANGE);
  const { min, max } = AMOUNT_ML_RANGE;
  const rangeError = t('common:integerRange', { min, max: formatDecimal(max) });

  function submitAmount() {
    setIsSubmitted(true);
    if (amountMl !== null) {
      onClose();
      props.onSubmit(amountMl);
    }
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <TextField
        label={t('quickAdd.amount')}
        unit={t('unit')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitAmount}
        error={isSubmitted && amountMl === null ? rangeError : null}
      />
      <Button label={submitLabel} onPress={submitAmount} />
    </BottomSheet>
  );
}
