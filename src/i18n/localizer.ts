// Hermes has no Intl.PluralRules. Forcing the polyfill makes tests run the same rules as a phone.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { createInstance, type i18n as I18n, type Resource } from 'i18next';

import { createEmitter, type Subscribable } from '../lib/events';
import { isolateArabic } from '../lib/text';
import type { Clock } from '../ports/clock';
import type { DeviceLocale } from '../ports/device-locale';
import { LANGUAGES, type Language, type Messages } from './catalog';
import { createFormatter, type Formatter } from './formatter';

interface LocaleSettings {
  language: Language;
  hijriAdjustmentDays: number;
}

/** Listeners run when the formatter is replaced. */
export interface Localizer extends Subscribable {
  /** `i18n.getFixedT(null, namespace)` gives a service a function that follows the language. */
  i18n: I18n;
  /** Returns the same formatter until the settings change. */
  getFormatter(): Formatter;
  applySettings(settings: LocaleSettings): void;
}

interface LocalizerOptions {
  settings: LocaleSettings;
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
    lng: options.settings.language,
    resources: toResources(options.messagesByNamespace),
    defaultNS: 'common',
    initAsync: false,
    // This replaces HTML escaping: React Native renders plain text, and the notification adapter
    // escapes for the OS.
    interpolation: { escape: (value) => (i18n.language === 'en' ? isolateArabic(value) : value) },
  });

  function createSettingsFormatter({ language, hijriAdjustmentDays }: LocaleSettings): Formatter {
    return createFormatter({
      language,
      hijriAdjustmentDays,
      t: i18n.getFixedT(language, 'common'),
      getTimeZone: options.clock.getTimeZone,
      uses24HourClock: options.deviceLocale.uses24HourClock,
    });
  }

  const emitter = createEmitter();
  let formatter = createSettingsFormatter(options.settings);
  return {
    i18n,
    subscribe: emitter.subscribe,
    getFormatter: () => formatter,
    applySettings(settings) {
      const { language, hijriAdjustmentDays } = formatter;
      if (settings.language !== language || settings.hijriAdjustmentDays !== hijriAdjustmentDays) {
        formatter = createSettingsFormatter(settings);
        void i18n.changeLanguage(settings.language);
        emitter.notifyListeners();
      }
    },
  };
}
