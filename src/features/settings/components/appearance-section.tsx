import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../../i18n';
import {
  ListGroup,
  ListRow,
  OptionRow,
  Section,
  SegmentedControl,
  useIsCompact,
} from '../../../ui';
import { THEME_PREFERENCES, usePreferences, usePreferencesService } from '../../preferences';

// Each language is named in itself, so that it can be found from the other one.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'ar', label: 'العربية' },
] as const;

export function AppearanceSection() {
  const { t } = useTranslation('settings');
  const preferences = usePreferences();
  const { updatePreferences } = usePreferencesService();
  const isCompact = useIsCompact();
  const selectLanguage = (language: Language) => updatePreferences({ language });
  return (
    <Section title={t('appearance')}>
      <ListGroup>
        {isCompact ? (
          <OptionRow
            icon={Languages}
            title={t('language')}
            options={LANGUAGE_OPTIONS}
            value={preferences.language}
            onSelect={selectLanguage}
          />
        ) : (
          <ListRow
            icon={Languages}
            title={t('language')}
            trailing={
              <SegmentedControl
                label={t('language')}
                options={LANGUAGE_OPTIONS}
                value={preferences.language}
                onChange={selectLanguage}
                style={{ width: 168 }}
              />
            }
          />
        )}
        <OptionRow
          icon={SunMoon}
          title={t('theme')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={preferences.theme}
          onSelect={(theme) => updatePreferences({ theme })}
        />
      </ListGroup>
    </Section>
  );
}
