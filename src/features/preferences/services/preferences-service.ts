import type { ObservableValue } from '../../../lib/events';
import type { DeviceLocale } from '../../../ports/device-locale';
import type { Database, DocumentDefinition } from '../../../storage';
import { getDefaultPreferences, preferencesSchema, type Preferences } from '../domain/preferences';

const preferencesDefinition: DocumentDefinition<Preferences> = {
  kind: 'document',
  name: 'preferences',
  schema: preferencesSchema,
  isBackedUp: true,
};

export const preferencesStorage = [preferencesDefinition];

export interface PreferencesService extends ObservableValue<Preferences> {
  updatePreferences(changes: Partial<Preferences>): void;
}

export function createPreferencesService(dependencies: {
  database: Database;
  deviceLocale: DeviceLocale;
}): PreferencesService {
  const { database, deviceLocale } = dependencies;
  const document = database.getDocument(
    preferencesDefinition,
    getDefaultPreferences(deviceLocale.listLanguageCodes()),
  );
  return {
    subscribe: document.subscribe,
    getValue: document.getValue,
    updatePreferences: (changes) => document.setValue({ ...document.getValue(), ...changes }),
  };
}
