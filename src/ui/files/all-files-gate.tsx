import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PermissionManager } from '../../ports/permission-manager';
import { Button } from '../controls/button';
import { EmptyState } from '../feedback/empty-state';
import { usePermission } from '../hooks';
import { ListGroup } from '../lists/list-group';
import { ListRow } from '../lists/list-row';
import { useShowToast } from '../overlays/toast';
import { Icon, type IconComponent } from '../primitives/icon';
import { NavigationHeader } from '../screens/headers';
import { Screen } from '../screens/screen';
import { useGoBack } from '../screens/use-go-back';

interface AllFilesGateProps {
  title: string;
  tool: 'files' | 'cleaner';
  permission: PermissionManager;
  children: ReactNode;
}

/** Renders `children` while all-files access is granted, and its explanation otherwise. */
export function AllFilesGate({ title, tool, permission, children }: AllFilesGateProps) {
  const { t } = useTranslation(['files', 'common']);
  const goBack = useGoBack();
  const showToast = useShowToast();
  const { status, requestPermission, openSettings } = usePermission(permission);
  const header = <NavigationHeader title={title} />;
  if (status === 'granted') {
    return children;
  }
  if (status === null) {
    return <Screen header={header}>{null}</Screen>;
  }

  async function requestAccess() {
    try {
      await (status === 'denied' ? openSettings() : requestPermission());
    } catch {
      // A vendor's Android may lack the settings page.
      showToast({ icon: CircleAlert, message: t('access.settingsFailed') });
    }
  }

  const renderPoint = (icon: IconComponent, text: string) => (
    <ListRow leading={<Icon icon={icon} tint={tool} />} title={text} />
  );
  const footer = (
    <>
      <Button label={t('common:openSettings')} onPress={requestAccess} />
      <Button variant="neutral" label={t('common:notNow')} onPress={goBack} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <View>
        <EmptyState
          icon={FolderLock}
          tint={tool}
          title={t('access.title')}
          message={t(`access.message.${tool}`)}
        />
      </View>
      <ListGroup>
        {renderPoint(FolderSearch, t(`access.purpose.${tool}`))}
        {renderPoint(ShieldCheck, t('access.privacy'))}
        {renderPoint(Settings2, t('access.revocable'))}
      </ListGroup>
    </Screen>
  );
}
