import type { TFunction } from 'i18next';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  PasswordField,
  Row,
  SPACING,
  SegmentedControl,
  Switch,
  TOUCH_TARGET_SIZE,
  Text,
  TextField,
  useUiPorts,
} from '../../../ui';
import { getTextChanges, type TextFieldName } from '../domain/code-form';
import type { CodeFormState } from '../hooks/use-code-form';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;
const LATIN_INPUT = { ...VERBATIM_INPUT, isLeftToRight: true } as const;
const URL_INPUT = { ...LATIN_INPUT, inputMode: 'url', placeholder: 'https://example.com' } as const;
const EMAIL_INPUT = {
  ...LATIN_INPUT,
  inputMode: 'email',
  placeholder: 'name@example.com',
} as const;
const PHONE_INPUT = { ...LATIN_INPUT, inputMode: 'tel', placeholder: '+974 0000 0000' } as const;
const SECURITY_TYPES = ['wpa', 'wep', 'none'] as const;

interface FormFieldProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  form: CodeFormState;
  name: TextFieldName;
  isOptional?: boolean;
}

function getInputProps(form: CodeFormState, name: TextFieldName, t: TFunction<'codes'>) {
  const error = form.getVisibleError(name);
  return {
    label: t(`creator.fields.${name}`),
    value: form.values[name],
    error: error && t(`creator.errors.${error}`),
    onChangeText: (text: string) => form.updateValues(getTextChanges(form.values, name, text)),
    onBlur: () => form.markBlurred(name),
  };
}

function FormField({ form, name, isOptional, ...fieldProps }: FormFieldProps) {
  const { t } = useTranslation('codes');
  const { label, ...inputProps } = getInputProps(form, name, t);
  return (
    <TextField
      {...fieldProps}
      {...inputProps}
      label={isOptional ? t('creator.optional', { label }) : label}
    />
  );
}

function WifiFields({ form }: { form: CodeFormState }) {
  const { t } = useTranslation('codes');
  return (
    <>
      <FormField form={form} name="ssid" {...VERBATIM_INPUT} />
      {form.values.security !== 'none' && (
        <PasswordField {...getInputProps(form, 'password', t)} isInitiallyVisible isLeftToRight />
      )}
      <SegmentedControl
        label={t('result.fields.security')}
        options={SECURITY_TYPES.map((value) => ({ value, label: t(`security.${value}`) }))}
        value={form.values.security}
        onChange={(security) => form.updateValues({ security })}
      />
      <Row justify="space-between" style={styles.switchRow}>
        <Text aria-hidden>{t('creator.hidden')}</Text>
        <Switch
          label={t('creator.hidden')}
          isOn={form.values.isHidden}
          onChange={(isHidden) => form.updateValues({ isHidden })}
        />
      </Row>
    </>
  );
}

function LocationFields({ form }: { form: CodeFormState }) {
  const { t } = useTranslation('codes');
  // The decimal keypad of iOS has no minus sign.
  const keyboardType = useUiPorts().platform === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  const inputProps = { ...LATIN_INPUT, keyboardType } as const;
  return (
    <>
      <FormField
        form={form}
        name="latitude"
        {...inputProps}
        placeholder="25.2854"
        hint={t('creator.coordinatesHint')}
      />
      <FormField form={form} name="longitude" {...inputProps} placeholder="51.5310" />
      <FormField form={form} name="placeName" isOptional />
    </>
  );
}

export function CreatorFields({ form }: { form: CodeFormState }) {
  switch (form.kind) {
    case 'url':
      return <FormField form={form} name="url" {...URL_INPUT} />;
    case 'wifi':
      return <WifiFields form={form} />;
    case 'contact':
      return (
        <>
          <FormField form={form} name="contactName" autoCapitalize="words" />
          <FormField form={form} name="contactPhone" isOptional {...PHONE_INPUT} />
          <FormField form={form} name="contactEmail" isOptional {...EMAIL_INPUT} />
          <FormField form={form} name="organization" isOptional />
          <FormField form={form} name="website" isOptional {...URL_INPUT} />
        </>
      );
    case 'phone':
      return <FormField form={form} name="phoneNumber" {...PHONE_INPUT} />;
    case 'email':
      return (
        <>
          <FormField form={form} name="emailAddress" {...EMAIL_INPUT} />
          <FormField form={form} name="emailSubject" isOptional />
          <FormField form={form} name="emailBody" isOptional multiline />
        </>
      );
    case 'sms':
      return (
        <>
          <FormField form={form} name="smsNumber" {...PHONE_INPUT} />
          <FormField form={form} name="smsBody" isOptional multiline />
        </>
      );
    case 'location':
      return <LocationFields form={form} />;
    case 'text':
      return <FormField form={form} name="text" multiline />;
  }
}

const styles = StyleSheet.create({
  switchRow: { minHeight: TOUCH_TARGET_SIZE, marginVertical: -SPACING.xs },
});
