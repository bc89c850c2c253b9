import { useState } from 'react';

import {
  EMPTY_CODE_FORM,
  buildFormContent,
  type CodeForm,
  type FormError,
  type FormKind,
  type TextFieldName,
} from '../domain/code-form';

export type CodeFormState = ReturnType<typeof useCodeForm>;

/** Validates on every change for the preview, and shows an error only after a blur or a submit. */
export function useCodeForm() {
  const [kind, setKind] = useState<FormKind>('url');
  const [values, setValues] = useState(EMPTY_CODE_FORM);
  const [blurredFields, setBlurredFields] = useState<ReadonlySet<TextFieldName>>(new Set());
  const [submittedKind, setSubmittedKind] = useState<FormKind | null>(null);
  const { content, errors } = buildFormContent(kind, values);

  function getVisibleError(fieldName: TextFieldName): FormError | undefined {
    const wasEdited = blurredFields.has(fieldName) && values[fieldName] !== '';
    return wasEdited || submittedKind === kind ? errors?.[fieldName] : undefined;
  }

  return {
    kind,
    values,
    /** Null while the form is invalid. */
    content,
    setKind,
    getVisibleError,
    updateValues: (changes: Partial<CodeForm>) =>
      setValues((currentValues) => ({ ...currentValues, ...changes })),
    markBlurred: (fieldName: TextFieldName) =>
      setBlurredFields((fieldNames) => new Set([...fieldNames, fieldName])),
    markSubmitted: () => setSubmittedKind(kind),
  };
}
