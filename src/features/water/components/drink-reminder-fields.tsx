import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Footnote,
  ListGroup,
  OptionRow,
  Section,
  SwitchRow,
  useFormatter,
  useUiPorts,
} from '../../../ui';
import { TimeRow } from '../../../ui/lists/time-row';
import { IOS_MAX_WATER_REQUEST_COUNT } from '../domain/reminder-times';
import { INTERVAL_MINUTES_OPTIONS } from '../domain/water';
import type { WaterForm } from '../domain/water-form';
import { useWaterService } from '../hooks/use-water-service';

export function DrinkReminderFields({ control }: { control: Control<WaterForm> }) {
  const { t } = useTranslation('water');
  const { platform } = useUiPorts();
  const formatter = useFormatter();
  const water = useWaterService();
  const enabled = useController({ control, name: 'remindersEnabled' }).field;
  const start = useController({ control, name: 'startTime' }).field;
  const end = useController({ control, name: 'endTime' }).field;
  const interval = useController({ control, name: 'intervalMinutes' }).field;
  const times = water.listPlatformTimes({
    startTime: start.value,
    endTime: end.value,
    intervalMinutes: interval.value,
  });
  const intervalOptions = INTERVAL_MINUTES_OPTIONS.map((value) => ({
    value,
    label:
      value === 60
        ? t('settings.everyHour')
        : t('settings.every', { duration: formatter.formatDuration(value) }),
  }));

  return (
    <Section
      title={t('settings.reminders')}
      detail={enabled.value ? t('settings.timeCount', { count: times.length }) : undefined}
    >
      <ListGroup>
        <SwitchRow
          title={t('settings.remindMe')}
          isOn={enabled.value}
          onChange={enabled.onChange}
        />
        {enabled.value && [
          <TimeRow
            key={start.name}
            title={t('settings.start')}
            time={start.value}
            onChange={start.onChange}
          />,
          <TimeRow
            key={end.name}
            title={t('settings.end')}
            time={end.value}
            onChange={end.onChange}
          />,
          <OptionRow
            key={interval.name}
            title={t('settings.interval')}
            options={intervalOptions}
            value={interval.value}
            onSelect={interval.onChange}
          />,
        ]}
      </ListGroup>
      <Footnote>{t('settings.hint')}</Footnote>
      {enabled.value && platform === 'ios' && (
        <Footnote>{t('settings.iosLimit', { max: IOS_MAX_WATER_REQUEST_COUNT })}</Footnote>
      )}
    </Section>
  );
}
