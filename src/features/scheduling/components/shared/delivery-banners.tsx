import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';

import { Banner, useObservableValue } from '../../../../ui';
import { usePreferences } from '../../../preferences';
import { useSchedulingService } from '../../hooks/use-scheduling-service';
import { PauseBanner } from '../pause-banner';

function DeliveryProblemBanner() {
  const { t } = useTranslation(['scheduling', 'common']);
  const scheduling = useSchedulingService();
  const status = useObservableValue(scheduling.deliveryStatus);

  // A reconciliation can fail before it has listed the schedules.
  if (!status?.hasSchedules && !status?.hasFailed) {
    return null;
  }
  if (status.permissionStatus !== 'granted') {
    const action =
      status.permissionStatus === 'denied'
        ? { label: t('common:openSettings'), onPress: scheduling.openNotificationSettings }
        : { label: t('common:allow'), onPress: scheduling.requestNotificationPermission };
    return (
      <Banner
        icon={BellOff}
        title={t('denied.title')}
        message={t('denied.message')}
        action={action}
      />
    );
  }
  const { blockedChannelId } = status;
  if (blockedChannelId !== null) {
    const onPress = () => scheduling.openChannelSettings(blockedChannelId);
    return (
      <Banner
        icon={BellOff}
        title={t('channelBlocked.title')}
        message={t('channelBlocked.message')}
        action={{ label: t('common:allow'), onPress }}
      />
    );
  }
  if (status.hasFailed) {
    const action = { label: t('common:retry'), onPress: scheduling.reconcile };
    return <Banner title={t('failed.title')} message={t('failed.message')} action={action} />;
  }
  if (!status.canScheduleExactly) {
    const action = { label: t('common:allow'), onPress: scheduling.openExactAlarmSettings };
    return (
      <Banner
        icon={ClockAlert}
        title={t('inexact.title')}
        message={t('inexact.message')}
        action={action}
      />
    );
  }
  return null;
}

/** Shows whatever currently keeps notifications from arriving, or from arriving on time. */
export function DeliveryBanners() {
  const { paused } = usePreferences();
  return (
    <>
      {paused && <PauseBanner />}
      <DeliveryProblemBanner />
    </>
  );
}
