import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  FieldError,
  ListGroup,
  ListRow,
  Row,
  SPACING,
  SegmentedControl,
  Separator,
  Stepper,
  SwitchRow,
  WeekdayPicker,
} from '../../../ui';
import { OFFSET_MINUTES_RANGE, usePrayerLocationName } from '../../prayer';
import type { AlertFieldsProps } from './alert-fields-props';
import { PrayerLocationBanner } from './prayer-location-banner';
import { PrayerPicker } from './prayer-picker';

export function PrayerAlertFields({ form, error, onChange }: AlertFieldsProps) {
  const { t } = useTranslation(['reminders', 'prayer', 'common']);
  const router = useRouter();
  const locationName = usePrayerLocationName();
  return (
    <>
      {locationName === null && <PrayerLocationBanner />}
      <PrayerPicker prayer={form.prayer} onChange={(prayer) => onChange({ prayer })} />
      <Card style={styles.card}>
        <Row gap={SPACING.md} style={styles.timing}>
          <Stepper
            label={t('alert.offset')}
            unit={t('alert.minuteUnit')}
            text={form.offsetText}
            onChangeText={(offsetText) => onChange({ offsetText })}
            range={OFFSET_MINUTES_RANGE}
            step={5}
            hasError={error === 'offset'}
            style={styles.offset}
          />
          <SegmentedControl
            label={t('alert.relation')}
            options={[
              { value: 'before', label: t('alert.before') },
              { value: 'after', label: t('alert.after') },
            ]}
            value={form.relation}
            onChange={(relation) => onChange({ relation })}
            style={styles.relation}
          />
        </Row>
        {error === 'offset' && (
          <FieldError message={t('common:integerRange', OFFSET_MINUTES_RANGE)} />
        )}
        <Separator style={styles.separator} />
        <WeekdayPicker
          label={t('alert.days')}
          selection="multiple"
          weekdays={form.days}
          onChange={(days) => onChange({ days })}
        />
        {error === 'noDays' && <FieldError message={t('alert.errors.noDays')} />}
      </Card>
      <ListGroup>
        <SwitchRow
          icon={MoonStar}
          title={t('alert.ramadanOnly')}
          isOn={form.isRamadanOnly}
          onChange={(isRamadanOnly) => onChange({ isRamadanOnly })}
        />
        <ListRow
          icon={MapPin}
          title={t('prayer:locationTitle')}
          value={locationName ?? t('common:notSet')}
          hasChevron
          onPress={() => router.push('/prayer-location')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  timing: { flexWrap: 'wrap' },
  offset: { flexGrow: 1 },
  relation: { flexGrow: 1, flexBasis: 130 },
  separator: { marginHorizontal: -SPACING.md },
});
