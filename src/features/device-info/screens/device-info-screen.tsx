import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Cpu from 'lucide-react-native/icons/cpu';
import { useTranslation } from 'react-i18next';

import {
  ErrorState,
  IconButton,
  NavigationHeader,
  Screen,
  SkeletonRows,
  useFormatter,
  useShowToast,
  useUiPorts,
} from '../../../ui';
import { AllSensorsRow } from '../components/all-sensors-row';
import { InfoSectionView } from '../components/info-section-view';
import { UsageGauges } from '../components/usage-gauges';
import { useDeviceReport, useSensorReadings } from '../hooks/use-device-report';
import { describeDevice, describeSensors, formatSectionsAsText } from '../services/describe-device';

export function DeviceInfoScreen() {
  const { t } = useTranslation('deviceInfo');
  const { clipboard, platform } = useUiPorts();
  const showToast = useShowToast();
  const context = { t, formatter: useFormatter(), platform };
  const { report, hasFailed, refreshReport } = useDeviceReport();
  const sensorSection = describeSensors(useSensorReadings(), context);

  if (report === null) {
    return (
      <Screen header={<NavigationHeader title={t('title')} />}>
        {hasFailed ? (
          <ErrorState
            icon={Cpu}
            title={t('readFailed')}
            message={t('readFailedHint')}
            onRetry={refreshReport}
          />
        ) : (
          <SkeletonRows rowCount={8} />
        )}
      </Screen>
    );
  }

  const sections = describeDevice(report, context);
  const { sensors = [] } = report;

  async function copyReport() {
    try {
      await clipboard.copyText(formatSectionsAsText([...sections, sensorSection], context));
      showToast({ message: t('copied') });
    } catch {
      showToast({ icon: CircleAlert, message: t('copyFailed') });
    }
  }

  const copyButton = <IconButton icon={Copy} label={t('copy')} onPress={copyReport} />;
  return (
    <Screen header={<NavigationHeader title={t('title')} actions={copyButton} />}>
      <UsageGauges report={report} />
      {sections.map((section) => (
        <InfoSectionView key={section.title} section={section} />
      ))}
      <InfoSectionView section={sensorSection}>
        {sensors.length > 0 && <AllSensorsRow sensors={sensors} />}
      </InfoSectionView>
    </Screen>
  );
}
