import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTransitionStyle } from '../theme/motion';
import { useTheme } from '../theme/theme';
import { useHasLargeText } from '../theme/use-has-large-text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number | boolean>(
  props: SegmentedControlProps<Value>,
) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const transitionStyle = useTransitionStyle('backgroundColor');
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, props.style]}
    >
      {props.options.map(({ value, label, icon }) => {
        const isSelected = value === props.value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        const backgroundColor = isSelected ? colors.controlSelected : colors.surfaceMuted;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => props.onChange(value)}
            style={styles.touchTarget}
          >
            <Animated.View style={[styles.segment, transitionStyle, { backgroundColor }]}>
              {icon && !hasLargeText && <Icon icon={icon} size={16} color={color} />}
              <Text
                variant="subhead"
                weight={isSelected ? '600' : '500'}
                color={color}
                align="center"
                style={styles.label}
              >
                {label}
              </Text>
            </Animated.View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, paddingHorizontal: 3 },
  touchTarget: { flex: 1, minHeight: TOUCH_TARGET_SIZE, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - 3,
  },
  label: { flexShrink: 1 },
});
