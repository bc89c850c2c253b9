// Hermes has no Intl.PluralRules. Forcing the polyfill makes tests run the same rules as a phone.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { createInstance, type i18n as I18n, type Resource } from 'i18next';

import type { Clock } from '../ports/clock';
import type { DeviceLocale } from '../ports/device-locale';
import { LANGUAGES, type Language, type Messages } from './catalog';
import { createFormatter, type Formatter } from './formatter';

export interface Localizer {
  /** `i18n.getFixedT(null, namespace)` gives a service a function that follows the language. */
  i18n: I18n;
  getFormatter(): Formatter;
  setLanguage(language: Language): void;
}

interface LocalizerOptions {
  language: Language;
  messagesByNamespace: Record<string, Messages>;
  clock: Clock;
  deviceLocale: DeviceLocale;
}

function toResources(messagesByNamespace: Record<string, Messages>): Resource {
  const namespaces = Object.entries(messagesByNamespace);
  return Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      Object.fromEntries(
        namespaces.map(([namespace, messages]) => [namespace, messages[language]]),
      ),
    ]),
  );
}

export function createLocalizer(options: LocalizerOptions): Localizer {
  const i18n = createInstance();
  void i18n.init({
    lng: options.language,
    resources: toResources(options.messagesByNamespace),
    defaultNS: 'common',
    initAsync: false,
    // React Native renders plain text, and the notification adapter escapes for the OS.
    interpolation: { escapeValue: false },
  });

  function createLanguageFormatter(language: Language): Formatter {
    return createFormatter({
      language,
      t: i18n.getFixedT(language, 'common'),
      getTimeZone: options.clock.getTimeZone,
      uses24HourClock: options.deviceLocale.uses24HourClock,
    });
  }

  let formatter = createLanguageFormatter(options.language);
  return {
    i18n,
    getFormatter: () => formatter,
    setLanguage(language) {
      if (language !== formatter.language) {
        formatter = createLanguageFormatter(language);
        void i18n.changeLanguage(language);
      }
    },
  };
}
