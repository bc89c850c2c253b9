import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../controls/button';
import { Icon } from '../primitives/icon';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { useInputProps } from './use-input-props';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, query, onChangeQuery, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputProps = useInputProps();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceMuted }]}>
      <Icon icon={Search} size={18} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[inputProps.style, styles.input]}
      />
      {query !== '' && (
        <IconButton
          variant="plain"
          tint="neutral"
          icon={X}
          label={t('clear')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    borderRadius: RADIUS.control,
  },
  input: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
});
