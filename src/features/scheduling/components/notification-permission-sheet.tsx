import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, PermissionPrompt, useObservableValue } from '../../../ui';
import { useSchedulingService } from '../hooks/use-scheduling-service';

/** Asks for the notification permission when something is first scheduled, by any feature. */
export function NotificationPermissionSheet() {
  const { t } = useTranslation('scheduling');
  const scheduling = useSchedulingService();
  const status = useObservableValue(scheduling.deliveryStatus);
  const [isAnswered, setIsAnswered] = useState(false);

  if (isAnswered || status?.permissionStatus !== 'undetermined' || !status.hasSchedules) {
    return null;
  }
  return (
    <BottomSheet onClose={() => setIsAnswered(true)} accessibilityLabel={t('permission.title')}>
      <PermissionPrompt
        icon={Bell}
        title={t('permission.title')}
        message={t('permission.message')}
        onDismiss={() => setIsAnswered(true)}
        onContinue={() => {
          setIsAnswered(true);
          void scheduling.requestNotificationPermission();
        }}
      />
    </BottomSheet>
  );
}
