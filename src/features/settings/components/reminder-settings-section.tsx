import { useRouter } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section, SwitchRow, useRecords } from '../../../ui';
import { usePrayerLocationName } from '../../prayer';
import { usePreferences } from '../../preferences';
import { useRemindersService } from '../../reminders';
import { useSchedulingService } from '../../scheduling';
import { PauseEndRow } from '../../scheduling/components/shared/pause-end-row';
import { HijriAdjustmentRow } from './hijri-adjustment-row';
import { SnoozeRow } from './snooze-row';

export function ReminderSettingsSection() {
  const { t } = useTranslation(['common', 'scheduling', 'prayer', 'reminders']);
  const router = useRouter();
  const { paused } = usePreferences();
  const { pauseAll, resumeAll } = useSchedulingService();
  const locationName = usePrayerLocationName();
  const categories = useRecords(useRemindersService().categories);
  return (
    <Section title={t('tabs.reminders')}>
      <ListGroup>
        <SwitchRow
          icon={CirclePause}
          title={t('scheduling:pauseAll')}
          isOn={paused}
          onChange={paused ? resumeAll : pauseAll}
        />
        {paused && <PauseEndRow />}
        <SnoozeRow />
        <ListRow
          icon={MapPin}
          title={t('prayer:locationTitle')}
          value={locationName ?? t('notSet')}
          hasChevron
          onPress={() => router.push('/prayer-location')}
        />
        <HijriAdjustmentRow />
        <ListRow
          icon={Tag}
          title={t('reminders:categories.title')}
          value={String(categories.length)}
          hasChevron
          onPress={() => router.push('/categories')}
        />
      </ListGroup>
    </Section>
  );
}
