import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ColorDot, Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  dotTint?: TintName;
  icon?: IconComponent;
}

/** One choice of a `ChipGroup`. */
export function Chip({ label, isSelected, onPress, dotTint, icon }: ChipProps) {
  const { colors } = useTheme();
  const color = isSelected ? 'onInverse' : 'textPrimary';
  const backgroundColor = isSelected ? colors.surfaceInverse : colors.surface;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {dotTint && <ColorDot tint={dotTint} />}
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="subhead" weight="500" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  /** `scroll` extends to the screen's edges. */
  layout: 'scroll' | 'wrap';
  children: ReactNode;
}

export function ChipGroup({ label, layout, children }: ChipGroupProps) {
  if (layout === 'wrap') {
    return (
      <View role="radiogroup" aria-label={label} style={styles.wrappingGroup}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingGroup}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    minWidth: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.full,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
  },
  wrappingGroup: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  scrollingGroup: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  scrollingContent: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
