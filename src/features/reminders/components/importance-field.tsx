import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Footnote,
  Section,
  SegmentedControl,
  useObservableValue,
  useUiPorts,
} from '../../../ui';
import { useSchedulingService } from '../../scheduling';

interface ImportanceFieldProps {
  isImportant: boolean;
  onChange: (isImportant: boolean) => void;
}

/** Says how an important reminder arrives, where that is not a full-screen alert. */
function ImportantAlertNote() {
  const { t } = useTranslation(['scheduling', 'common']);
  const isIos = useUiPorts().platform === 'ios';
  const { deliveryStatus, openImportantAlertSettings } = useSchedulingService();

  if (useObservableValue(deliveryStatus)?.canShowImportantAlerts === false) {
    const warning = isIos ? 'timeSensitiveOff' : 'fullScreenOff';
    return (
      <Banner
        title={t(`${warning}.title`)}
        message={t(`${warning}.message`)}
        action={{ label: t('common:allow'), onPress: openImportantAlertSettings }}
      />
    );
  }
  return isIos ? <Footnote>{t('timeSensitiveHint')}</Footnote> : null;
}

export function ImportanceField({ isImportant, onChange }: ImportanceFieldProps) {
  const { t } = useTranslation('reminders');
  return (
    <Section title={t('editor.importance')}>
      <SegmentedControl
        label={t('editor.importance')}
        options={[
          { value: false, label: t('editor.normal'), icon: Bell },
          { value: true, label: t('editor.fullScreen'), icon: BellRing },
        ]}
        value={isImportant}
        onChange={onChange}
      />
      {isImportant && <ImportantAlertNote />}
    </Section>
  );
}
