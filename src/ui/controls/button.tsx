import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import type { ColorName } from '../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSubtle', foreground: 'accentText' },
  neutral: { background: 'surfaceMuted', foreground: 'textPrimary' },
  surface: { background: 'surface', foreground: 'textPrimary' },
  destructive: { background: 'dangerFill', foreground: 'onAccent' },
  plain: { background: null, foreground: 'accentText' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonAppearance {
  variant?: keyof typeof VARIANT_COLORS;
  /** Colours the label and, unless the variant is `plain`, the background. */
  tint?: TintName;
  isDisabled?: boolean;
}

interface BaseButtonProps extends ButtonAppearance {
  label: string;
  onPress: () => unknown;
  isIconFilled?: boolean;
  isIconMirrored?: boolean;
  style?: StyleProp<ViewStyle>;
}

function useButtonColors({ variant = 'primary', tint, isDisabled }: ButtonAppearance) {
  const { colors, tints } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  if (isDisabled) {
    const backgroundColor = background === null ? undefined : colors.surfaceMuted;
    return { backgroundColor, foreground: { color: 'textSecondary' as const } };
  }
  const tintColor = tint === undefined ? undefined : tints[tint].subtle;
  const backgroundColor = background === null ? undefined : (tintColor ?? colors[background]);
  return { backgroundColor, foreground: { color: foreground, tint } };
}

interface ButtonProps extends BaseButtonProps {
  icon?: IconComponent;
  size?: 'large' | 'small';
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps) {
  const { backgroundColor, foreground } = useButtonColors(props);
  const isSmall = props.size === 'small';
  return (
    <Touchable
      aria-label={props.accessibilityLabel}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[styles.button, isSmall && styles.smallButton, { backgroundColor }, props.style]}
    >
      {props.icon && (
        <Icon
          icon={props.icon}
          size={isSmall ? 16 : 20}
          strokeWidth={2.2}
          isFilled={props.isIconFilled}
          isMirrored={props.isIconMirrored}
          {...foreground}
        />
      )}
      <Text
        variant={isSmall ? 'subhead' : 'body'}
        weight="600"
        align="center"
        style={styles.label}
        {...foreground}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

/** `label` is read by screen readers only. */
export function IconButton(props: BaseButtonProps & { icon: IconComponent }) {
  const { backgroundColor, foreground } = useButtonColors({ variant: 'surface', ...props });
  return (
    <Touchable
      aria-label={props.label}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[styles.iconButton, { backgroundColor }, props.style]}
    >
      <Icon
        icon={props.icon}
        strokeWidth={2.1}
        isFilled={props.isIconFilled}
        isMirrored={props.isIconMirrored}
        {...foreground}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  smallButton: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
