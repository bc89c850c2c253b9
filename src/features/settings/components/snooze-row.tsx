import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseIntegerInRange } from '../../../lib/numbers';
import { BottomSheet, Button, FieldError, ListRow, Row, Stepper, Text } from '../../../ui';
import { SNOOZE_MINUTES_RANGE, usePreferences, usePreferencesService } from '../../preferences';

function SnoozeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['settings', 'common']);
  const preferences = usePreferencesService();
  const [text, setText] = useState(String(preferences.getValue().snoozeMin));
  const snoozeMin = parseIntegerInRange(text, SNOOZE_MINUTES_RANGE);

  function saveSnooze() {
    if (snoozeMin !== null) {
      preferences.updatePreferences({ snoozeMin });
      onClose();
    }
  }

  return (
    <BottomSheet title={t('snooze')} onClose={onClose}>
      <Row justify="space-between">
        <Text>{t('snoozeMinutes')}</Text>
        <Stepper
          label={t('snoozeMinutes')}
          text={text}
          onChangeText={setText}
          range={SNOOZE_MINUTES_RANGE}
          step={5}
          hasError={snoozeMin === null}
        />
      </Row>
      {snoozeMin === null && (
        <FieldError message={t('common:integerRange', SNOOZE_MINUTES_RANGE)} />
      )}
      <Button label={t('common:save')} isDisabled={snoozeMin === null} onPress={saveSnooze} />
    </BottomSheet>
  );
}

export function SnoozeRow() {
  const { t } = useTranslation(['settings', 'common']);
  const { snoozeMin } = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={AlarmClock}
        title={t('snooze')}
        value={t('common:duration.minutes', { count: snoozeMin })}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SnoozeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
