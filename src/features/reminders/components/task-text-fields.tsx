import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Card, FieldError, SPACING, TOUCH_TARGET_SIZE, useInputProps } from '../../../ui';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, type TaskDraft } from '../domain/task';

export function TaskTextFields({ control }: { control: Control<TaskDraft> }) {
  const { t } = useTranslation('reminders');
  const title = useController({ control, name: 'title' });
  const notes = useController({ control, name: 'notes' });
  const titleProps = useInputProps({ variant: 'title' });
  const notesProps = useInputProps({ color: 'textSecondary' });
  const titleError = title.fieldState.error;

  return (
    <Card gap={0} style={styles.card}>
      <TextInput
        {...titleProps}
        multiline
        submitBehavior="blurAndSubmit"
        aria-label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        enterKeyHint="done"
        value={title.field.value}
        onChangeText={(text) => title.field.onChange(text.replace(/[\r\n]+/g, ' '))}
        style={[titleProps.style, styles.title]}
      />
      {titleError && (
        <FieldError
          message={
            titleError.type === 'max'
              ? t('editor.tooLong', { max: MAX_TITLE_LENGTH })
              : t('editor.titleRequired')
          }
        />
      )}
      <TextInput
        {...notesProps}
        multiline
        aria-label={t('editor.notes')}
        placeholder={t('editor.notes')}
        value={notes.field.value}
        onChangeText={notes.field.onChange}
        style={[notesProps.style, styles.notes]}
      />
      {notes.fieldState.error && (
        <FieldError message={t('editor.tooLong', { max: MAX_NOTES_LENGTH })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  title: { minHeight: TOUCH_TARGET_SIZE, paddingTop: SPACING.sm },
  notes: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    maxHeight: 160,
    textAlignVertical: 'top',
  },
});
