import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import {
  Footnote,
  LargeHeader,
  ListGroup,
  ListRow,
  Screen,
  useCollapsingHeader,
} from '../../../ui';
import { AppearanceSection } from '../components/appearance-section';
import { BackupNotice } from '../components/backup-notice';
import { DataSection } from '../components/data-section';
import { DiagnosticsRow } from '../components/diagnostics-row';
import { QuarantineBanner } from '../components/quarantine-banner';
import { ReminderSettingsSection } from '../components/reminder-settings-section';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const router = useRouter();
  const title = t('common:tabs.settings');
  return (
    <Screen hasTabBar {...useCollapsingHeader(title)}>
      <LargeHeader title={title} />
      <QuarantineBanner />
      <BackupNotice />
      <DiagnosticsRow />
      <ReminderSettingsSection />
      <AppearanceSection />
      <DataSection />
      <ListGroup>
        <ListRow
          icon={Info}
          title={t('about.title')}
          hasChevron
          onPress={() => router.push('/about')}
        />
      </ListGroup>
      <Footnote>{t('promise')}</Footnote>
    </Screen>
  );
}
