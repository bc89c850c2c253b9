import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';
import { useEntranceStyle } from '../theme/motion';
import { useTheme } from '../theme/theme';

interface BarAction {
  icon: IconComponent;
  label: string;
  onPress: () => unknown;
  isDestructive?: boolean;
}

/** The actions on a selection, for the `footer` of a `Screen`. */
export function ActionBar({ actions }: { actions: BarAction[] }) {
  const { colors, shadow } = useTheme();
  const entranceStyle = useEntranceStyle('slide');
  const surfaceStyle = { backgroundColor: colors.surfaceRaised, boxShadow: shadow };
  return (
    <Animated.View role="toolbar" style={[styles.bar, entranceStyle, surfaceStyle]}>
      {actions.map(({ icon, label, onPress, isDestructive }) => {
        const color = isDestructive ? 'danger' : 'textPrimary';
        return (
          <Touchable key={label} onPress={onPress} style={styles.action}>
            <Icon icon={icon} color={color} />
            <Text variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm, borderRadius: RADIUS.full },
  action: {
    flex: 1,
    minHeight: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
