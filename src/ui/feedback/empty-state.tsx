import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/button';
import { Icon, type IconComponent } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  /** Takes the place of `icon`. */
  illustration?: ReactNode;
  tint?: TintName;
  action?: { label: string; icon?: IconComponent; onPress: () => unknown };
}

/** Centres itself in the space that remains. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  tint = 'accent',
  action,
}: EmptyStateProps) {
  const backgroundColor = useTheme().tints[tint].subtle;
  return (
    <Column align="center" justify="center" gap={SPACING.xl} style={styles.state}>
      <View style={[styles.circle, { backgroundColor }]}>
        {illustration ?? (icon && <Icon icon={icon} tint={tint} size={52} strokeWidth={1.6} />)}
      </View>
      <Column gap={6}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.xxl },
  circle: {
    width: 128,
    height: 128,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
