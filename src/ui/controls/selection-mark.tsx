import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../primitives/icon';
import { useTheme } from '../theme/theme';

interface SelectionMarkProps {
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
  /** For the checkbox of a group in which only some items are selected. */
  isMixed?: boolean;
}

/** The picture of a checkbox or radio button, for a row that is itself the control. */
export function SelectionMark({ shape, isSelected, isMixed = false }: SelectionMarkProps) {
  const { colors } = useTheme();
  const isFilled = isSelected || isMixed;
  const stateStyle = isFilled
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.borderStrong };
  return (
    <View style={[styles.mark, { borderRadius: shape === 'radio' ? 12 : 7 }, stateStyle]}>
      {isFilled && (
        <Icon icon={isMixed ? Minus : Check} size={15} strokeWidth={3} color="onAccent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
});
