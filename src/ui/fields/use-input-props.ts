import { StyleSheet } from 'react-native';

import { useTextStyle, type TextAppearance } from '../primitives/text';
import { useTheme } from '../theme/theme';

/** Returns the font, caret and keyboard props that every `TextInput` shares. */
export function useInputProps(appearance: TextAppearance = {}) {
  const { colors, scheme } = useTheme();
  // A line height shifts the text of a single-line input off centre on iOS.
  const { lineHeight: _lineHeight, ...textStyle } = useTextStyle(appearance);
  return {
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accentText,
    selectionColor: `${colors.accentText}66`,
    keyboardAppearance: scheme,
    style: [textStyle, styles.input],
  };
}

const styles = StyleSheet.create({
  input: { padding: 0, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
