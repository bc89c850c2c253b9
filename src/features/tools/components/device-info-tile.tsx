import Cpu from 'lucide-react-native/icons/cpu';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from './tool-tiles';

export function DeviceInfoTile() {
  const { t } = useTranslation('deviceInfo');
  return <ShortcutTile icon={Cpu} tint="deviceInfo" label={t('tileLabel')} route="/device-info" />;
}
