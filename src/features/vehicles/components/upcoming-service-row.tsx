import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../../lib/calendar';
import {
  Badge,
  Column,
  IconTile,
  ProgressBar,
  Row,
  RowLayout,
  SPACING,
  Text,
  useFormatter,
} from '../../../ui';
import type { UpcomingService } from '../domain/upcoming-service';
import { formatDistance, getServiceTitle } from '../services/describe-vehicle';
import { SERVICE_ICONS } from './service-icons';

export function UpcomingServiceRow(props: { upcoming: UpcomingService; today: LocalDate }) {
  const { record, isDue, remaining, elapsedFraction } = props.upcoming;
  const { t } = useTranslation('vehicles');
  const formatter = useFormatter();
  const title = getServiceTitle(record, t);
  const tint = isDue ? 'warning' : 'vehicles';

  function describeRemaining(): string {
    const isPast = remaining.amount < 0;
    const amount = Math.abs(remaining.amount);
    if (remaining.unit === 'km') {
      const distance = formatDistance(amount, t);
      return t(isPast ? 'upcoming.distanceOver' : 'upcoming.distanceLeft', { distance });
    }
    return amount === 0
      ? t('upcoming.today')
      : t(isPast ? 'upcoming.daysOver' : 'upcoming.daysLeft', { count: amount });
  }

  function describeLimits(): string {
    const { nextDueKm, nextDueDate } = record;
    const distance = nextDueKm === null ? '' : formatDistance(nextDueKm, t);
    if (nextDueDate === null) {
      return t('upcoming.atDistance', { distance });
    }
    const hasYear = nextDueDate.slice(0, 4) !== props.today.slice(0, 4);
    const date = formatter.formatDate(nextDueDate, { hasYear });
    return nextDueKm === null
      ? t('upcoming.onDate', { date })
      : t('upcoming.atDistanceOrDate', { distance, date });
  }

  return (
    <RowLayout leading={<IconTile icon={SERVICE_ICONS[record.type]} tint={tint} />} minHeight={80}>
      <Column isFlexible gap={SPACING.sm} style={styles.content}>
        <Column>
          <Row justify="space-between" style={styles.heading}>
            <Text weight="500" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {isDue ? (
              <Badge
                tint="warning"
                label={formatter.joinDetails(t('upcoming.due'), describeRemaining())}
              />
            ) : (
              <Text variant="footnote" weight="500" color="textSecondary">
                {describeRemaining()}
              </Text>
            )}
          </Row>
          <Text variant="footnote" color="textSecondary">
            {describeLimits()}
          </Text>
        </Column>
        <ProgressBar label={title} tint={tint} fraction={elapsedFraction} />
      </Column>
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.md },
  heading: { flexWrap: 'wrap', rowGap: 2 },
  title: { flexShrink: 1 },
});
