import { prayerMessages } from '../features/prayer';
import { remindersMessages } from '../features/reminders';
import { schedulingMessages } from '../features/scheduling';
import { settingsMessages } from '../features/settings';
import { commonMessages } from '../i18n';

export const MESSAGES_BY_NAMESPACE = {
  common: commonMessages,
  prayer: prayerMessages,
  reminders: remindersMessages,
  scheduling: schedulingMessages,
  settings: settingsMessages,
};

type Catalogs = typeof MESSAGES_BY_NAMESPACE;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof Catalogs]: Catalogs[Namespace]['en'] };
  }
}
