import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../lib/calendar';
import { PickerField } from '../fields/text-field';
import { useFormatter } from '../hooks';
import type { IconComponent } from '../primitives/icon';
import { DatePickerSheet } from './date-picker-sheet';

interface DateFieldProps {
  label: string;
  date: LocalDate | null;
  onChange: (date: LocalDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  icon?: IconComponent;
  error?: string | null;
}

/** A field that opens a `DatePickerSheet`. */
export function DateField({
  label,
  date,
  onChange,
  onClear,
  icon,
  error,
  ...range
}: DateFieldProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={date && formatter.formatDate(date, { hasYear: true })}
        placeholder={t('notSet')}
        icon={icon}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          {...range}
          title={label}
          selectedDate={date}
          onSelect={onChange}
          onClear={date === null ? undefined : onClear}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
