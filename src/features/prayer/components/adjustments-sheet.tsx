import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseIntegerInRange } from '../../../lib/numbers';
import { isolateLeftToRight } from '../../../lib/text';
import { BottomSheet, Button, Column, FieldError, Row, SPACING, Stepper, Text } from '../../../ui';
import { ADJUSTMENT_MINUTES_RANGE } from '../domain/prayer-settings';
import { PRAYERS, type Prayer } from '../domain/prayer-times';
import { usePrayerService } from '../hooks/use-prayer-service';

export function AdjustmentsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['prayer', 'common']);
  const service = usePrayerService();
  const [editedTexts, setEditedTexts] = useState<Partial<Record<Prayer, string>>>({});
  const getText = (prayer: Prayer) =>
    editedTexts[prayer] ?? String(service.settings.getValue()?.adjustmentsMin?.[prayer] ?? 0);
  const parseMinutes = (prayer: Prayer) =>
    parseIntegerInRange(getText(prayer), ADJUSTMENT_MINUTES_RANGE);
  const isValid = PRAYERS.every((prayer) => parseMinutes(prayer) !== null);

  function saveAdjustments() {
    const adjustmentsMin = Object.fromEntries(
      PRAYERS.map((prayer) => [prayer, parseMinutes(prayer) ?? 0]),
    );
    service.updateCalculation({ adjustmentsMin });
    onClose();
  }

  const { min, max } = ADJUSTMENT_MINUTES_RANGE;
  return (
    <BottomSheet title={t('adjustments.title')} onClose={onClose}>
      <Text color="textSecondary">{t('adjustments.message')}</Text>
      <Column gap={SPACING.sm}>
        {PRAYERS.map((prayer) => (
          <Row key={prayer} justify="space-between">
            <Text>{t(`names.${prayer}`)}</Text>
            <Stepper
              label={t(`names.${prayer}`)}
              text={getText(prayer)}
              onChangeText={(text) => setEditedTexts({ ...editedTexts, [prayer]: text })}
              range={ADJUSTMENT_MINUTES_RANGE}
              hasError={parseMinutes(prayer) === null}
            />
          </Row>
        ))}
      </Column>
      {!isValid && (
        <FieldError
          message={t('common:integerRange', { min: isolateLeftToRight(String(min)), max })}
        />
      )}
      <Button label={t('common:save')} isDisabled={!isValid} onPress={saveAdjustments} />
    </BottomSheet>
  );
}
