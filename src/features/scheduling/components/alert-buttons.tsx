import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NotificationRequest } from '../../../lib/notifications/request';
import {
  Banner,
  Column,
  Icon,
  MAX_LARGE_TEXT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  Text,
  Touchable,
  useTheme,
} from '../../../ui';
import { usePreferences } from '../../preferences';
import { useSchedulingService } from '../hooks/use-scheduling-service';
import { SnoozeSheet } from './shared/snooze-sheet';

/** The buttons are pinned, so larger labels would leave the reminder itself no room. */
const LABEL_PROPS = { maxFontSizeMultiplier: MAX_LARGE_TEXT_SCALE, style: { flexShrink: 1 } };

export function AlertButtons({ request }: { request: NotificationRequest }) {
  const { t } = useTranslation(['scheduling', 'common']);
  const { colors } = useTheme();
  const { snoozeMin } = usePreferences();
  const { respondToNotification } = useSchedulingService();
  const [isSnoozeOpen, setIsSnoozeOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function sendResponse(response: 'done' | 'snooze', untilMs?: number): void {
    respondToNotification(request, response, { untilMs }).catch(() => setHasFailed(true));
  }

  return (
    <Column gap={SPACING.md} style={styles.buttons}>
      {hasFailed && <Banner title={t('common:saveFailed')} />}
      <Touchable
        haptic="success"
        onPress={() => sendResponse('done')}
        style={[styles.button, styles.doneButton, { backgroundColor: colors.onGradient }]}
      >
        <Icon icon={Check} size={26} strokeWidth={2.4} color="gradientEnd" />
        <Text variant="title" color="gradientEnd" {...LABEL_PROPS}>
          {t('doneAction')}
        </Text>
      </Touchable>
      <Touchable onPress={() => sendResponse('snooze')} style={styles.button}>
        <Icon icon={AlarmClock} size={22} strokeWidth={2.2} color="onGradient" />
        <Text variant="headline" color="onGradient" {...LABEL_PROPS}>
          {t('snoozeAction', { count: snoozeMin })}
        </Text>
      </Touchable>
      <Touchable onPress={() => setIsSnoozeOpen(true)} style={styles.textButton}>
        <Text weight="500" color="onGradientSecondary" align="center" {...LABEL_PROPS}>
          {t('snooze.more')}
        </Text>
      </Touchable>
      {isSnoozeOpen && (
        <SnoozeSheet
          onSelect={(untilMs) => sendResponse('snooze', untilMs)}
          onClose={() => setIsSnoozeOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: SPACING.xxl, paddingTop: SPACING.md },
  button: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: SPACING.xxl,
    borderRadius: RADIUS.full,
    backgroundColor: '#FFFFFF24',
  },
  textButton: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACING.xs,
  },
  doneButton: { minHeight: 76 },
});
