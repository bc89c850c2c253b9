import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientFill } from '../primitives/gradient-background';
import { Icon, type IconComponent } from '../primitives/icon';
import { MAX_LARGE_TEXT_SCALE, Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface Tab {
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  onPress: () => void;
}

interface TabBarProps {
  tabs: Tab[];
  addAction?: { label: string; onPress: () => void };
}

function TabButton({ label, icon, isSelected, onPress }: Tab) {
  const { colors } = useTheme();
  const color = isSelected ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.tab, isSelected && { backgroundColor: colors.accentSubtle }]}
    >
      <Icon icon={icon} color={color} strokeWidth={isSelected ? 2.2 : 1.9} />
      <Text
        variant="caption"
        weight={isSelected ? '600' : '500'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Fades out the content that scrolls behind and below the bar. */
function ContentFade({ height }: { height: number }) {
  const stopColor = useTheme().colors.background;
  const stops = [
    { offset: 0, stopColor, stopOpacity: 0 },
    { offset: 0.45, stopColor, stopOpacity: 1 },
  ];
  return (
    <View style={[styles.fade, { height }]}>
      <GradientFill axis="vertical" stops={stops} />
    </View>
  );
}

export function TabBar({ tabs, addAction }: TabBarProps) {
  const { colors, shadow } = useTheme();
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  return (
    <>
      <ContentFade height={bottom + TAB_BAR_HEIGHT + SPACING.xl} />
      <View style={[styles.bar, { bottom }]}>
        <View
          role="tablist"
          style={[styles.tabs, { backgroundColor: colors.surfaceRaised, boxShadow: shadow }]}
        >
          {tabs.map((tab) => (
            <TabButton key={tab.label} {...tab} />
          ))}
        </View>
        {addAction && (
          <Touchable
            aria-label={addAction.label}
            onPress={addAction.onPress}
            style={[styles.addButton, { backgroundColor: colors.accent, boxShadow: shadow }]}
          >
            <Icon icon={Plus} size={26} color="onAccent" />
          </Touchable>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    gap: 10,
  },
  tabs: { flex: 1, flexDirection: 'row', padding: SPACING.xs, borderRadius: RADIUS.full },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADIUS.full,
  },
  addButton: {
    width: TAB_BAR_HEIGHT,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
