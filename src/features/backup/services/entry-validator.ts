import type { Schema } from 'yup';

import type { LogDefinition, LogEntry } from '../../../storage';

export const VALIDATION_OPTIONS = { strict: true };

/**
 * Returns a function that equals `schema.isValidSync`, and remembers the valid values of each
 * field. yup takes most of the time of a backup, and log entries repeat most of their values.
 * `schema` must have no rule that reads more than one field.
 */
export function createEntryValidator(
  schema: LogDefinition<LogEntry>['schema'],
): (entry: object) => boolean {
  const fields = Object.entries(schema.fields as Record<string, Schema>).map(
    ([name, fieldSchema]) => ({
      name,
      fieldSchema,
      validValues: new Set<unknown>(),
    }),
  );

  return (entry) => {
    if (!schema.isType(entry)) {
      return false;
    }
    for (const { name, fieldSchema, validValues } of fields) {
      const value: unknown = Reflect.get(entry, name);
      if (!validValues.has(value)) {
        if (!fieldSchema.isValidSync(value, VALIDATION_OPTIONS)) {
          return false;
        }
        validValues.add(value);
      }
    }
    return true;
  };
}
