import { useRouter } from 'expo-router';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  IconTile,
  Row,
  SPACING,
  Text,
  useCurrentTime,
  useRevision,
} from '../../../../ui';
import { usePrayerLocationName, usePrayerService } from '../../hooks/use-prayer-service';

/** Offers to change the prayer location after the device has moved to another time zone. */
export function TimeZoneBanner() {
  const { t } = useTranslation('prayer');
  const router = useRouter();
  const prayer = usePrayerService();
  const city = usePrayerLocationName();
  useRevision(prayer.confirmedZone);
  // The device's zone is read again on each return to the foreground.
  useCurrentTime();
  if (city === null || !prayer.isAwayFromLocation()) {
    return null;
  }
  return (
    <Card>
      <Row gap={SPACING.md}>
        <IconTile icon={Plane} tint="warning" size={40} />
        <Column isFlexible>
          <Text weight="500">{t('travel.title')}</Text>
          <Text variant="footnote" color="textSecondary">
            {t('travel.message', { city })}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button
          size="small"
          variant="neutral"
          label={t('travel.keep')}
          onPress={prayer.confirmLocation}
          style={{ flex: 1 }}
        />
        <Button
          size="small"
          variant="secondary"
          label={t('travel.change')}
          onPress={() => router.push('/prayer-location')}
          style={{ flex: 1 }}
        />
      </Row>
    </Card>
  );
}
