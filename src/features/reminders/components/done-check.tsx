import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import {
  Icon,
  Touchable,
  useTheme,
  useTransitionStyle,
  useUndoableSave,
  type TintName,
} from '../../../ui';
import { useSchedulingService, type OccurrenceReference } from '../../scheduling';

/** The row stays in place this long, so that the check is seen before the list reorders. */
const COMPLETION_DELAY_MS = 600;

interface DoneCheckProps {
  taskTitle: string;
  tint: TintName;
  /** Null when the task has nothing to complete. */
  occurrence: OccurrenceReference | null;
  isFinished: boolean;
}

export function DoneCheck({ taskTitle, tint, occurrence, isFinished }: DoneCheckProps) {
  const { t } = useTranslation('reminders');
  const { colors, tints } = useTheme();
  const scheduling = useSchedulingService();
  const saveUndoably = useUndoableSave();
  const transitionStyle = useTransitionStyle('transform', 200);
  const [completingKey, setCompletingKey] = useState<string | null>(null);
  const isChecked = isFinished || (occurrence !== null && occurrence.key === completingKey);
  const ringColor = occurrence === null ? colors.borderStrong : tints[tint].graphic;

  function completeOccurrence() {
    if (occurrence === null || isChecked) {
      return;
    }
    setCompletingKey(occurrence.key);
    setTimeout(() => {
      saveUndoably({
        message: t('list.markedDone'),
        writeChanges: () => scheduling.completeOccurrence(occurrence),
      });
      setCompletingKey(null);
    }, COMPLETION_DELAY_MS);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={t('list.markDone', { title: taskTitle })}
      aria-checked={isChecked}
      disabled={occurrence === null}
      haptic="success"
      onPress={completeOccurrence}
      style={styles.touchTarget}
    >
      <View style={[styles.circle, { borderColor: ringColor, borderWidth: occurrence ? 2 : 1 }]}>
        <Animated.View
          style={[
            styles.circle,
            transitionStyle,
            { backgroundColor: ringColor, transform: [{ scale: isChecked ? 1 : 0 }] },
          ]}
        >
          {isChecked && <Icon icon={Check} size={15} strokeWidth={3} color="surface" />}
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { padding: 10, margin: -10 },
  circle: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
