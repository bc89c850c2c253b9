import type { AlertForm, AlertFormError } from '../domain/alert-form';

export interface AlertFieldsProps {
  form: AlertForm;
  error: AlertFormError | null;
  onChange: (changes: Partial<AlertForm>) => void;
}
