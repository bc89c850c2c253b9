import { View } from 'react-native';

import { getLocalEpochDay } from '../../../lib/calendar';
import {
  ListGroup,
  ListRow,
  Text,
  useCurrentTime,
  useFormatter,
  useHasLargeText,
  useTheme,
} from '../../../ui';
import { findNextPrayer } from '../domain/prayer-rule';
import { TIME_NAMES, type PrayerCalendar } from '../domain/prayer-times';
import { usePrayerName } from '../hooks/use-prayer-name';
import { PRAYER_ICONS } from './shared/prayer-icons';

/** Today's times at the location, with the next prayer highlighted. */
export function DayTimes({ calendar }: { calendar: PrayerCalendar }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const getPrayerName = usePrayerName();
  const hasLargeText = useHasLargeText();
  const { nowMs } = useCurrentTime();
  const today = getLocalEpochDay(nowMs, calendar.timeZone);
  const nextMs = findNextPrayer(calendar, nowMs)?.instantMs;
  return (
    <ListGroup>
      {TIME_NAMES.map((name) => {
        const instantMs = calendar.getTimes(today)[name].getTime();
        const tint = instantMs === nextMs ? 'accent' : undefined;
        return (
          <View key={name} accessible style={tint && { backgroundColor: colors.accentSubtle }}>
            <ListRow
              icon={hasLargeText ? undefined : PRAYER_ICONS[name]}
              title={getPrayerName(name, today)}
              tint={tint}
              trailing={
                <Text
                  weight={tint ? '600' : '500'}
                  color={instantMs > nowMs ? 'textPrimary' : 'textSecondary'}
                  tint={tint}
                >
                  {formatter.formatInstantTime(instantMs, calendar.timeZone)}
                </Text>
              }
            />
          </View>
        );
      })}
    </ListGroup>
  );
}
