import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { normalizeSearchText } from '../../../lib/text';
import {
  BottomSheet,
  Button,
  Column,
  Icon,
  RADIUS,
  Row,
  TOUCH_TARGET_SIZE,
  Text,
  TextField,
  Touchable,
  useShowToast,
  useTheme,
  useTrySave,
} from '../../../ui';
import {
  CATEGORY_COLORS,
  GENERAL_CATEGORY_ID,
  MAX_CATEGORY_NAME_LENGTH,
  type Category,
  type CategoryColor,
} from '../domain/category';
import { useCategories } from '../hooks/use-categories';
import { useRemindersService } from '../hooks/use-reminders-service';

function ColorPicker(props: { color: CategoryColor; onChange: (color: CategoryColor) => void }) {
  const { t } = useTranslation('reminders');
  const { tints } = useTheme();
  return (
    <Column gap={6}>
      <Text variant="footnote" color="textSecondary">
        {t('categories.color')}
      </Text>
      <Row role="radiogroup" aria-label={t('categories.color')} gap={6} style={styles.swatches}>
        {CATEGORY_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`categories.colors.${color}`)}
            aria-checked={color === props.color}
            haptic="selection"
            onPress={() => props.onChange(color)}
            style={[styles.swatch, { backgroundColor: tints[color].graphic }]}
          >
            {color === props.color && <Icon icon={Check} color="surface" strokeWidth={2.6} />}
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

interface CategorySheetProps {
  /** Null for a new category. */
  category: Category | null;
  taskCount: number;
  onClose: () => void;
}

export function CategorySheet({ category, taskCount, onClose }: CategorySheetProps) {
  const { t } = useTranslation(['reminders', 'common']);
  const reminders = useRemindersService();
  const otherCategories = useCategories().filter(({ id }) => id !== category?.id);
  const showToast = useShowToast();
  const trySave = useTrySave();
  const [name, setName] = useState(category?.name ?? '');
  const [color, setColor] = useState(category?.color ?? 'habits');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const trimmedName = name.trim();

  function getNameError(): string | null {
    if (trimmedName === '' || trimmedName.length > MAX_CATEGORY_NAME_LENGTH) {
      return t('categories.nameLength', { max: MAX_CATEGORY_NAME_LENGTH });
    }
    const isTaken = otherCategories.some(
      (other) => normalizeSearchText(other.name) === normalizeSearchText(trimmedName),
    );
    return isTaken ? t('categories.nameTaken') : null;
  }

  function saveCategory() {
    setIsSubmitted(true);
    if (
      getNameError() === null &&
      trySave(() => reminders.saveCategory(category?.id ?? null, { name: trimmedName, color }))
    ) {
      onClose();
    }
  }

  function deleteCategory(categoryId: string) {
    onClose();
    showToast({
      icon: Trash,
      message: t('categories.deleted'),
      onUndo: reminders.deleteCategory(categoryId),
    });
  }

  return (
    <BottomSheet title={category ? t('categories.edit') : t('categories.new')} onClose={onClose}>
      <TextField
        label={t('categories.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveCategory}
        autoFocus={category === null}
        error={isSubmitted ? getNameError() : null}
      />
      <ColorPicker color={color} onChange={setColor} />
      <Button label={t('common:save')} onPress={saveCategory} />
      {category !== null && category.id !== GENERAL_CATEGORY_ID && (
        <Column>
          <Button
            size="small"
            variant="plain"
            tint="danger"
            label={t('categories.delete')}
            onPress={() => deleteCategory(category.id)}
          />
          {taskCount > 0 && (
            <Text variant="footnote" color="textSecondary" align="center">
              {t('categories.deleteHint', { count: taskCount })}
            </Text>
          )}
        </Column>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  swatches: { flexWrap: 'wrap' },
  swatch: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
