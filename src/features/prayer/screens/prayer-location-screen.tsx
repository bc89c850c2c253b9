import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getLocalDate } from '../../../lib/calendar';
import {
  Column,
  EmptyState,
  GroupedList,
  NavigationHeader,
  SPACING,
  Screen,
  SearchField,
  SelectionRow,
  useCurrentTime,
  useFormatter,
  useObservableValue,
} from '../../../ui';
import { ApproximateLocationRow } from '../components/approximate-location-row';
import { CalculationSection } from '../components/calculation-section';
import { searchCities, type City } from '../domain/cities';
import { getPrayerTimes } from '../domain/prayer-times';
import { usePrayerService } from '../hooks/use-prayer-service';

function CityRow({ city, isSelected, nowMs }: { city: City; isSelected: boolean; nowMs: number }) {
  const prayer = usePrayerService();
  const formatter = useFormatter();
  const cityDate = getLocalDate(nowMs, city.timeZone);
  const { maghrib } = getPrayerTimes(prayer.getSettingsForCity(city), cityDate);
  return (
    <SelectionRow
      shape="radio"
      title={city.name[formatter.language]}
      value={formatter.formatInstantTime(maghrib.getTime(), city.timeZone)}
      isSelected={isSelected}
      onPress={() => {
        Keyboard.dismiss();
        prayer.selectCity(city);
      }}
    />
  );
}

export function PrayerLocationScreen() {
  const { t } = useTranslation(['prayer', 'common']);
  const { language } = useFormatter();
  const { nowMs } = useCurrentTime();
  const prayer = usePrayerService();
  const settings = useObservableValue(prayer.settings);
  const [query, setQuery] = useState('');
  // Fixed at mount, so that choosing a city does not reorder the list under the finger.
  const [firstCountryCode] = useState(prayer.getCountryCode);

  const sections = searchCities(query, firstCountryCode).map(({ code, name, cities }, index) => ({
    id: code,
    header: { title: name[language], detail: index === 0 ? t('maghribToday') : undefined },
    items: cities,
  }));

  return (
    <Screen isScrollable={false} header={<NavigationHeader title={t('locationTitle')} />}>
      <Column style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
        <SearchField label={t('searchCities')} query={query} onChangeQuery={setQuery} />
      </Column>
      <GroupedList
        sections={sections}
        getItemKey={(city) => city.id}
        renderItem={(city) => (
          <CityRow city={city} isSelected={city.id === settings?.cityId} nowMs={nowMs} />
        )}
        ListHeaderComponent={
          query === '' ? (
            <Column gap={SPACING.md} style={{ paddingVertical: SPACING.xs }}>
              <ApproximateLocationRow />
              {settings && <CalculationSection settings={settings} />}
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('common:noSearchResults', { query })}
            message={t('searchHint')}
          />
        }
      />
    </Screen>
  );
}
