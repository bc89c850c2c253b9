import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { isolateArabicSentence, markRightToLeft } from '../../lib/text';
import type { ColorName } from '../theme/colors';
import { FONT_FAMILY, TEXT_VARIANTS, type FontWeight, type TextVariant } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';

/** Text that is already large would only be cut off at the system's largest sizes. */
export const MAX_LARGE_TEXT_SCALE = 1.3;

export interface TextAppearance {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tint?: TintName;
  align?: 'start' | 'center' | 'end';
}

export function useTextStyle(appearance: TextAppearance) {
  const { variant = 'body', weight, color = 'textPrimary', tint, align = 'start' } = appearance;
  const { colors, tints, direction, isRtl } = useTheme();
  const metrics = TEXT_VARIANTS[variant];
  return {
    fontFamily: FONT_FAMILY,
    fontSize: metrics.size,
    fontWeight: weight ?? metrics.weight,
    lineHeight: isRtl ? metrics.arabicLineHeight : metrics.latinLineHeight,
    letterSpacing: isRtl ? 0 : metrics.latinTracking,
    color: tint === undefined ? colors[color] : tints[tint].text,
    textAlign: align,
    writingDirection: direction,
    includeFontPadding: false,
  };
}

/**
 * Android ignores `writingDirection`, and takes the direction of a paragraph from its first letter.
 * iOS applies it even to an Arabic title in an English screen.
 * Selectable text gets no mark, which would be copied with it.
 */
function applyWritingDirection({ children, selectable, style }: NativeTextProps) {
  if (typeof children !== 'string' || selectable) {
    return children;
  }
  const writingDirection = StyleSheet.flatten(style)?.writingDirection;
  if (Platform.OS === 'android') {
    return writingDirection === 'rtl' ? markRightToLeft(children) : children;
  }
  return writingDirection === 'ltr' ? isolateArabicSentence(children) : children;
}

/** A nested `Text` does not inherit `variant`, `weight` or `color`. */
export function Text(props: TextAppearance & NativeTextProps) {
  const { variant, weight, color, tint, align, style, ...nativeProps } = props;
  const textStyle = useTextStyle({ variant, weight, color, tint, align });
  const maxScale =
    textStyle.fontSize >= TEXT_VARIANTS.largeTitle.size ? MAX_LARGE_TEXT_SCALE : undefined;
  const styledProps = { ...nativeProps, style: [textStyle, style] };
  return (
    <NativeText maxFontSizeMultiplier={maxScale} {...styledProps}>
      {applyWritingDirection(styledProps)}
    </NativeText>
  );
}
