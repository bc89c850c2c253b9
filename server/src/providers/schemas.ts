import { string } from 'yup';

export const timestampSchema = string()
  .required()
  .test('timestamp', '${path} must be an ISO 8601 date or instant', (text) => {
    return /^\d{4}-\d\d-\d\d/.test(text) && !Number.isNaN(Date.parse(text));
  });
