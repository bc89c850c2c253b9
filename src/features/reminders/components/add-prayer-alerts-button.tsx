import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Button, useRevision, useShowToast } from '../../../ui';
import { useRemindersService } from '../hooks/use-reminders-service';

export function AddPrayerAlertsButton() {
  const { t } = useTranslation('reminders');
  const reminders = useRemindersService();
  const showToast = useShowToast();
  useRevision(reminders.tasks);
  useRevision(reminders.alerts);
  const isComplete = reminders.listPrayersWithoutAlert().length === 0;
  return (
    <Button
      icon={isComplete ? Check : BellPlus}
      label={isComplete ? t('prayerAlerts.complete') : t('prayerAlerts.add')}
      isDisabled={isComplete}
      onPress={() =>
        showToast({ message: t('prayerAlerts.added'), onUndo: reminders.addPrayerAlerts() })
      }
    />
  );
}
