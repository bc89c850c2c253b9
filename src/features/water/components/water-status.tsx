import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../../lib/calendar';
import { formatDecimal } from '../../../lib/numbers';
import { Text, useCurrentTime, useFormatter } from '../../../ui';
import { getPauseEndMs, usePreferences } from '../../preferences';
import { getPlanStartMs } from '../../scheduling';
import { useWaterService } from '../hooks/use-water-service';

/** What is left to drink, and the time of today's next reminder. */
export function WaterStatus({ remainingMl }: { remainingMl: number }) {
  const { t } = useTranslation(['water', 'common']);
  const formatter = useFormatter();
  const water = useWaterService();
  const pauseEndMs = getPauseEndMs(usePreferences());
  const currentTime = useCurrentTime();
  const nowMs = getPlanStartMs({ ...currentTime, pauseEndMs });
  const nextReminderMs =
    pauseEndMs === Infinity ? null : water.findNextReminderMs({ ...currentTime, nowMs });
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
