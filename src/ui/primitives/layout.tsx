import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 0, align, justify, isFlexible, style, ...props }: StackProps) {
  const stackStyle = { gap, alignItems: align, justifyContent: justify };
  return <View {...props} style={[stackStyle, isFlexible && { flex: 1, minWidth: 0 }, style]} />;
}

export function Row({ gap = SPACING.sm, align = 'center', style, ...props }: StackProps) {
  return <Column {...props} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />;
}

/** A padded surface for content other than rows. */
export function Card({ gap = SPACING.md, style, ...props }: StackProps) {
  const backgroundColor = useTheme().colors.surface;
  return <Column {...props} gap={gap} style={[styles.card, { backgroundColor }, style]} />;
}

export function Separator({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[{ height: 1, backgroundColor: useTheme().colors.separator }, style]} />;
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.group, padding: SPACING.lg } });
