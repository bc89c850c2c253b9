import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Footnote,
  ListGroup,
  ListRow,
  OptionRow,
  Section,
  SwitchRow,
  useCurrentTime,
  useFormatter,
  useUiPorts,
} from '../../../ui';
import { TimeRow } from '../../../ui/lists/time-row';
import { usePrayerCalendar } from '../../prayer';
import { SUHOOR_LEAD_MINUTES } from '../domain/fasting-times';
import { IOS_MAX_WATER_REQUEST_COUNT } from '../domain/reminder-times';
import { INTERVAL_MINUTES_OPTIONS } from '../domain/water';
import type { WaterForm } from '../domain/water-form';
import { useWaterService } from '../hooks/use-water-service';
import { FastingLocationBanner } from './fasting-location-banner';

function IntervalRow(props: { value: number; onSelect: (intervalMinutes: number) => void }) {
  const { t } = useTranslation('water');
  const formatter = useFormatter();
  const options = INTERVAL_MINUTES_OPTIONS.map((value) => ({
    value,
    label:
      value === 60
        ? t('settings.everyHour')
        : t('settings.every', { duration: formatter.formatDuration(value) }),
  }));
  return <OptionRow {...props} title={t('settings.interval')} options={options} />;
}

function TonightRow({ instantsMs }: { instantsMs: number[] }) {
  const { t } = useTranslation('water');
  const formatter = useFormatter();
  const first = formatter.formatInstantTime(Math.min(...instantsMs));
  const last = formatter.formatInstantTime(Math.max(...instantsMs));
  return <ListRow title={t('fasting.tonight')} subtitle={t('fasting.range', { first, last })} />;
}

export function DrinkReminderFields({ control }: { control: Control<WaterForm> }) {
  const { t } = useTranslation('water');
  const { platform } = useUiPorts();
  const { nowMs } = useCurrentTime();
  const formatter = useFormatter();
  const water = useWaterService();
  const hasLocation = usePrayerCalendar() !== null;
  const enabled = useController({ control, name: 'remindersEnabled' }).field;
  const fasting = useController({ control, name: 'isFasting' }).field;
  const start = useController({ control, name: 'startTime' }).field;
  const end = useController({ control, name: 'endTime' }).field;
  const interval = useController({ control, name: 'intervalMinutes' }).field;

  const isFasting = enabled.value && fasting.value;
  const isLocationMissing = isFasting && !hasLocation;
  const hasDailyWindow = enabled.value && !fasting.value;
  const window = { startTime: start.value, endTime: end.value, intervalMinutes: interval.value };
  const tonightInstantsMs = isFasting ? water.listTonightInstantsMs(interval.value, nowMs) : [];
  const count = hasDailyWindow ? water.listPlatformTimes(window).length : tonightInstantsMs.length;
  const suhoorLead = formatter.formatDuration(SUHOOR_LEAD_MINUTES);

  return (
    <Section
      title={t('settings.reminders')}
      detail={count > 0 ? t('settings.timeCount', { count }) : undefined}
    >
      <ListGroup>
        <SwitchRow
          title={t('settings.remindMe')}
          isOn={enabled.value}
          onChange={enabled.onChange}
        />
        {enabled.value && (
          <SwitchRow
            title={t('fasting.switch')}
            subtitle={t('fasting.switchDetail')}
            isOn={fasting.value}
            onChange={fasting.onChange}
          />
        )}
        {hasDailyWindow && (
          <TimeRow title={t('settings.start')} time={start.value} onChange={start.onChange} />
        )}
        {hasDailyWindow && (
          <TimeRow title={t('settings.end')} time={end.value} onChange={end.onChange} />
        )}
        {tonightInstantsMs.length > 0 && <TonightRow instantsMs={tonightInstantsMs} />}
        {enabled.value && !isLocationMissing && (
          <IntervalRow value={interval.value} onSelect={interval.onChange} />
        )}
      </ListGroup>
      {isLocationMissing && <FastingLocationBanner />}
      <Footnote>
        {isFasting ? t('fasting.hint', { duration: suhoorLead }) : t('settings.hint')}
      </Footnote>
      {enabled.value && platform === 'ios' && (
        <Footnote>{t('settings.iosLimit', { max: IOS_MAX_WATER_REQUEST_COUNT })}</Footnote>
      )}
    </Section>
  );
}
