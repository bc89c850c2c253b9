import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from './tool-tiles';

export function AppPermissionsTile() {
  const { t } = useTranslation('installedApps');
  const label = t('permissions.tileLabel');
  return (
    <ShortcutTile icon={ShieldCheck} tint="appPermissions" label={label} route="/app-permissions" />
  );
}
