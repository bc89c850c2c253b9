import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon, type IconComponent } from '../primitives/icon';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useEntranceStyle } from '../theme/motion';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';
import { useIsCompact } from '../theme/use-is-compact';

interface BannerProps {
  title: string;
  message?: string;
  tint?: TintName;
  icon?: IconComponent;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({
  title,
  message,
  tint = 'warning',
  icon = TriangleAlert,
  action,
}: BannerProps) {
  const backgroundColor = useTheme().tints[tint].subtle;
  const entranceStyle = useEntranceStyle('fade');
  const isCompact = useIsCompact();
  const actionButton = action && (
    <Touchable
      onPress={action.onPress}
      style={[styles.action, isCompact ? styles.actionBelow : styles.actionBeside]}
    >
      <Text
        variant="subhead"
        weight="600"
        tint={tint}
        align={isCompact ? 'start' : 'end'}
        style={styles.actionLabel}
      >
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Animated.View style={[styles.banner, entranceStyle, { backgroundColor }]}>
      <Icon icon={icon} tint={tint} size={22} />
      <Column isFlexible>
        <Column role="alert">
          <Text variant="subhead" weight="600" tint={tint}>
            {title}
          </Text>
          {message !== undefined && <Text variant="footnote">{message}</Text>}
        </Column>
        {isCompact && actionButton}
      </Column>
      {!isCompact && actionButton}
    </Animated.View>
  );
}

export function Badge({
  label,
  tint,
  icon,
}: {
  label: string;
  tint: TintName;
  icon?: IconComponent;
}) {
  const backgroundColor = useTheme().tints[tint].subtle;
  return (
    <Row gap={SPACING.xs} style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} tint={tint} size={13} strokeWidth={2.2} />}
      <Text variant="caption" weight="600" tint={tint} style={styles.badgeLabel}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.banner,
  },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  actionBeside: { maxWidth: '35%' },
  actionBelow: { alignSelf: 'flex-start', marginVertical: -6 },
  actionLabel: { textDecorationLine: 'underline' },
  badge: { minHeight: 24, paddingHorizontal: 9, borderRadius: RADIUS.full, flexShrink: 1 },
  badgeLabel: { flexShrink: 1 },
});
