import { useRouter } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import {
  Footnote,
  ListGroup,
  ListRow,
  Section,
  useCurrentTime,
  useFormatter,
  useObservableValue,
  useUiPorts,
} from '../../../ui';
import { usePrayerLocationName } from '../../prayer';
import { useSchedulingService } from '../../scheduling';

export function ScheduleSection() {
  const { t } = useTranslation(['diagnostics', 'common', 'prayer']);
  const router = useRouter();
  const { platform } = useUiPorts();
  const { today } = useCurrentTime();
  const { formatRelativeInstant } = useFormatter();
  const locationName = usePrayerLocationName();
  const status = useObservableValue(useSchedulingService().deliveryStatus);
  const { nextFireMs = null, firstUnscheduledMs = null } = status ?? {};
  const formatInstant = (instantMs: number) =>
    formatRelativeInstant(instantMs, today, { hasWeekday: true });

  return (
    <Section title={t('schedule.title')}>
      <ListGroup>
        {/* A failed reconciliation has no plan, so the next alert is unknown. */}
        {(nextFireMs !== null || !status?.hasFailed) && (
          <ListRow
            icon={BellRing}
            title={t('schedule.nextAlert')}
            subtitle={nextFireMs === null ? t('schedule.none') : formatInstant(nextFireMs)}
          />
        )}
        {nextFireMs !== null && (
          <ListRow
            icon={CalendarCheck}
            title={t('schedule.until')}
            subtitle={
              firstUnscheduledMs === null
                ? t('schedule.complete')
                : formatInstant(firstUnscheduledMs)
            }
          />
        )}
        <ListRow
          icon={MapPin}
          title={t('prayer:locationTitle')}
          subtitle={locationName ?? t('common:notSet')}
          hasChevron
          onPress={() => router.push('/prayer-location')}
        />
      </ListGroup>
      {firstUnscheduledMs !== null && <Footnote>{t(`schedule.extension.${platform}`)}</Footnote>}
    </Section>
  );
}
