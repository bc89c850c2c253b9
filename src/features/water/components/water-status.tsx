import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../../lib/calendar';
import { formatDecimal } from '../../../lib/numbers';
import { Text, useCurrentTime, useFormatter } from '../../../ui';
import { usePreferences } from '../../preferences';
import { useWaterService } from '../hooks/use-water-service';

/** What is left to drink, and the time of today's next reminder. */
export function WaterStatus({ remainingMl }: { remainingMl: number }) {
  const { t } = useTranslation(['water', 'common']);
  const formatter = useFormatter();
  const water = useWaterService();
  const { paused } = usePreferences();
  const currentTime = useCurrentTime();
  const nextReminderMs = paused ? null : water.findNextReminderMs(currentTime);
  const hasReminderToday =
    nextReminderMs !== null &&
    getLocalDate(nextReminderMs, currentTime.timeZone) === currentTime.today;

  if (remainingMl <= 0) {
    return (
      <Text variant="subhead" weight="600" color="success" align="center">
        {t('goalMet')}
      </Text>
    );
  }
  return (
    <Text variant="subhead" color="textSecondary" align="center">
      <Text variant="subhead" weight="500" align="center">
        {t('remaining', { amount: formatDecimal(remainingMl) })}
      </Text>
      {hasReminderToday &&
        t('common:detailSeparator') +
          t('nextReminder', { time: formatter.formatInstantTime(nextReminderMs) })}
    </Text>
  );
}
