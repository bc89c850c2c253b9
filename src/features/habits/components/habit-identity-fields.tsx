import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  Card,
  FieldError,
  Icon,
  IconTile,
  RADIUS,
  Row,
  SPACING,
  Section,
  TOUCH_TARGET_SIZE,
  Touchable,
  useInputProps,
  useIsCompact,
  useTheme,
} from '../../../ui';
import {
  HABIT_ICON_NAMES,
  MAX_HABIT_NAME_LENGTH,
  type HabitDraft,
  type HabitIconName,
} from '../domain/habit';
import { HABIT_ICONS } from './habit-icons';

function IconOption(props: { name: HabitIconName; isSelected: boolean; onPress: () => void }) {
  const { name, isSelected, onPress } = props;
  const { t } = useTranslation('habits');
  const { subtle, text } = useTheme().tints.habits;
  return (
    <Touchable
      role="radio"
      aria-label={t(`icons.${name}`)}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.option}
    >
      <View
        style={[
          styles.circle,
          isSelected && { backgroundColor: subtle, borderColor: text, borderWidth: 1 },
        ]}
      >
        <Icon icon={HABIT_ICONS[name]} size={22} tint={isSelected ? 'habits' : undefined} />
      </View>
    </Touchable>
  );
}

export function HabitIdentityFields({ control }: { control: Control<HabitDraft> }) {
  const { t } = useTranslation('habits');
  // A failed save focuses the input through `ref`, which scrolls it into view.
  const {
    field: { ref, ...name },
    fieldState: { error },
  } = useController({ control, name: 'name' });
  const icon = useController({ control, name: 'icon' }).field;
  const inputProps = useInputProps({ variant: useIsCompact() ? 'headline' : 'title' });
  const nameError =
    error?.type === 'max'
      ? t('editor.nameTooLong', { max: MAX_HABIT_NAME_LENGTH })
      : t('editor.nameRequired');
  return (
    <>
      <Card gap={SPACING.sm}>
        <Row gap={SPACING.md}>
          <IconTile icon={HABIT_ICONS[icon.value]} tint="habits" size={52} />
          <TextInput
            {...inputProps}
            ref={ref}
            aria-label={t('editor.name')}
            placeholder={t('editor.namePlaceholder')}
            enterKeyHint="done"
            value={name.value}
            onChangeText={name.onChange}
            style={[inputProps.style, styles.input]}
          />
        </Row>
        {error && <FieldError message={nameError} />}
      </Card>
      <Section title={t('editor.icon')}>
        <Card role="radiogroup" aria-label={t('editor.icon')} gap={0} style={styles.options}>
          {HABIT_ICON_NAMES.map((iconName) => (
            <IconOption
              key={iconName}
              name={iconName}
              isSelected={iconName === icon.value}
              onPress={() => icon.onChange(iconName)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
  options: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  option: { width: '16.66%', alignItems: 'center', paddingVertical: SPACING.xs },
  circle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
