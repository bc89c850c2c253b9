import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { LocalDate } from '../../../lib/calendar';
import {
  Icon,
  RADIUS,
  TOUCH_TARGET_SIZE,
  Touchable,
  useTheme,
  useTransitionStyle,
} from '../../../ui';
import type { Habit } from '../domain/habit';
import { useHabitsService } from '../hooks/use-habits-service';

const FILL_DURATION_MS = 200;

export function CheckInButton({ habit, date }: { habit: Habit; date: LocalDate }) {
  const { t } = useTranslation('habits');
  const { colors, tints } = useTheme();
  const habits = useHabitsService();
  const transitionStyle = useTransitionStyle('transform', FILL_DURATION_MS);
  const isChecked = habits.isCheckedIn(habit.id, date);
  const fillStyle = {
    backgroundColor: tints.habits.graphic,
    transform: [{ scale: isChecked ? 1 : 0 }],
  };

  return (
    <Touchable
      role="checkbox"
      aria-label={t('list.checkIn', { name: habit.name })}
      aria-checked={isChecked}
      haptic={isChecked ? 'selection' : 'success'}
      onPress={() => habits.toggleCheckIn(habit.id, date)}
      style={[
        styles.button,
        { borderColor: isChecked ? tints.habits.graphic : colors.borderStrong },
      ]}
    >
      <Animated.View style={[styles.fill, transitionStyle, fillStyle]} />
      <Icon
        icon={Check}
        color={isChecked ? 'surface' : 'borderStrong'}
        strokeWidth={isChecked ? 3 : 1.9}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    start: -1,
    end: -1,
    borderRadius: RADIUS.full,
  },
});
