import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLeftToRight } from '../../../lib/text';
import {
  Card,
  Column,
  FieldError,
  ListGroup,
  ListRow,
  PasswordField,
  SPACING,
  Stepper,
  SwitchRow,
  TextField,
} from '../../../ui';
import {
  PART_SIZE_RANGE_MB,
  parsePartSizeBytes,
  type ZipForm,
  type ZipNameError,
} from '../domain/zip-form';

const ZIP_EXTENSION = isolateLeftToRight('.zip');
const ENCRYPTION_NAME = 'AES-256';

interface FieldProps {
  control: Control<ZipForm>;
}

export function ZipNameField({ control }: FieldProps) {
  const { t } = useTranslation('archives');
  const { field, fieldState } = useController({ control, name: 'name' });
  const nameError = fieldState.error?.message as ZipNameError | undefined;
  return (
    <Card>
      <TextField
        label={t('create.name')}
        value={field.value}
        onChangeText={field.onChange}
        unit={ZIP_EXTENSION}
        error={nameError && t(`create.nameErrors.${nameError}`)}
      />
    </Card>
  );
}

export function ZipPasswordFields({ control }: FieldProps) {
  const { t } = useTranslation('archives');
  const isEncrypted = useController({ control, name: 'isEncrypted' }).field;
  const { field, fieldState } = useController({ control, name: 'password' });
  return (
    <ListGroup>
      <SwitchRow
        title={t('create.protect')}
        subtitle={ENCRYPTION_NAME}
        isOn={isEncrypted.value}
        onChange={isEncrypted.onChange}
      />
      {isEncrypted.value && (
        <View style={styles.inset}>
          <PasswordField
            value={field.value}
            onChangeText={field.onChange}
            hint={t('create.passwordHint')}
            error={fieldState.error && t('create.passwordRequired')}
          />
        </View>
      )}
    </ListGroup>
  );
}

export function ZipSplitFields({ control, sizeBytes }: FieldProps & { sizeBytes: number }) {
  const { t } = useTranslation(['archives', 'common']);
  const isSplit = useController({ control, name: 'isSplit' }).field;
  const { field, fieldState } = useController({ control, name: 'partSizeText' });
  const partSizeBytes = parsePartSizeBytes(field.value);
  const partCount = partSizeBytes && Math.ceil(sizeBytes / partSizeBytes);
  return (
    <ListGroup>
      <SwitchRow title={t('create.split')} isOn={isSplit.value} onChange={isSplit.onChange} />
      {isSplit.value && (
        <Column>
          <ListRow
            title={t('create.partSize')}
            subtitle={partCount ? t('create.partEstimate', { count: partCount }) : undefined}
            trailing={
              <View style={styles.stepper}>
                <Stepper
                  label={t('create.partSize')}
                  text={field.value}
                  onChangeText={field.onChange}
                  range={PART_SIZE_RANGE_MB}
                  unit={t('create.megabytes')}
                  hasError={fieldState.invalid}
                />
              </View>
            }
          />
          {fieldState.invalid && (
            <View style={styles.inset}>
              <FieldError message={t('common:integerRange', PART_SIZE_RANGE_MB)} />
            </View>
          )}
        </Column>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
