import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, addMonths, parseDateFields, toHijriDate } from '../../lib/calendar';
import { Button, IconButton } from '../controls/button';
import { useCurrentTime, useFormatter } from '../hooks';
import { BottomSheet } from '../overlays/bottom-sheet';
import type { IconComponent } from '../primitives/icon';
import { Column, Row } from '../primitives/layout';
import { MAX_LARGE_TEXT_SCALE, Text } from '../primitives/text';
import { SPACING } from '../theme/metrics';
import { MonthGrid, type DateSelection } from './month-grid';

interface DatePickerSheetProps extends DateSelection {
  title: string;
  onClose: () => void;
  /** Adds a Clear button, for an optional date. */
  onClear?: () => void;
}

/** Selecting a day closes the sheet. */
export function DatePickerSheet({
  title,
  onClose,
  onClear,
  onSelect,
  ...selection
}: DatePickerSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useCurrentTime();
  const [firstDate, setFirstDate] = useState(`${(selection.selectedDate ?? today).slice(0, 8)}01`);
  const { year, month } = parseDateFields(firstDate);
  const firstHijri = toHijriDate(firstDate, formatter.hijriAdjustmentDays);
  const lastHijri = toHijriDate(
    addDays(addMonths(firstDate, 1), -1),
    formatter.hijriAdjustmentDays,
  );
  const hijriMonthNames = [...new Set([firstHijri.month, lastHijri.month])].map(
    formatter.getHijriMonthName,
  );

  const renderStepButton = (icon: IconComponent, label: string, monthCount: number) => (
    <IconButton
      variant="plain"
      icon={icon}
      isIconMirrored
      label={label}
      onPress={() => setFirstDate(addMonths(firstDate, monthCount))}
    />
  );

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Row gap={0} style={{ marginHorizontal: -SPACING.lg }}>
        {renderStepButton(ChevronsLeft, t('calendar.previousYear'), -12)}
        {renderStepButton(ChevronLeft, t('calendar.previousMonth'), -1)}
        <Column isFlexible aria-live="polite">
          <Text
            variant="headline"
            maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
            align="center"
          >{`${formatter.getMonthName(month)} ${year}`}</Text>
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
            weight="400"
            color="textSecondary"
            align="center"
          >
            {`${hijriMonthNames.join(' – ')} ${lastHijri.year}`}
          </Text>
        </Column>
        {renderStepButton(ChevronRight, t('calendar.nextMonth'), 1)}
        {renderStepButton(ChevronsRight, t('calendar.nextYear'), 12)}
      </Row>
      <MonthGrid
        {...selection}
        firstDate={firstDate}
        onSelect={(date) => {
          onClose();
          onSelect(date);
        }}
      />
      {onClear && (
        <Button
          variant="neutral"
          label={t('clear')}
          onPress={() => {
            onClose();
            onClear();
          }}
        />
      )}
    </BottomSheet>
  );
}
