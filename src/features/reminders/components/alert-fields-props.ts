import type { AlertForm } from '../domain/alert-form';
import type { AlertFormError } from '../domain/parse-alert-form';

export interface AlertFieldsProps {
  form: AlertForm;
  error: AlertFormError | null;
  onChange: (changes: Partial<AlertForm>) => void;
}
