import { useTranslation } from 'react-i18next';

import { Footnote, ListGroup, OptionRow, Section } from '../../../ui';
import {
  ASR_METHODS,
  CALCULATION_METHODS,
  HIGH_LATITUDE_RULES,
  isHighLatitude,
  type PrayerSettings,
} from '../domain/prayer-settings';
import { usePrayerService } from '../hooks/use-prayer-service';

export function CalculationSection({ settings }: { settings: PrayerSettings }) {
  const { t } = useTranslation('prayer');
  const { updateCalculation } = usePrayerService();
  const hasEstimates = isHighLatitude(settings.lat);
  return (
    <Section title={t('calculation')}>
      <ListGroup>
        <OptionRow
          title={t('method')}
          options={CALCULATION_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
          value={settings.method}
          onSelect={(method) => updateCalculation({ method })}
        />
        <OptionRow
          title={t('asrMethod')}
          options={ASR_METHODS.map((value) => ({ value, label: t(`asrMethods.${value}`) }))}
          value={settings.asrMethod}
          onSelect={(asrMethod) => updateCalculation({ asrMethod })}
        />
        {hasEstimates && (
          <OptionRow
            title={t('highLatitudeRule')}
            options={HIGH_LATITUDE_RULES.map((value) => ({
              value,
              label: t(`highLatitudeRules.${value}`),
            }))}
            value={settings.highLatitudeRule ?? 'recommended'}
            onSelect={(highLatitudeRule) => updateCalculation({ highLatitudeRule })}
          />
        )}
      </ListGroup>
      {hasEstimates && <Footnote>{t('estimateNote')}</Footnote>}
    </Section>
  );
}
