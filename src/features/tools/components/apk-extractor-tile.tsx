import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from './tool-tiles';

export function ApkExtractorTile() {
  const { t } = useTranslation('installedApps');
  const label = t('extractor.tileLabel');
  return <ShortcutTile icon={Package} tint="installedApps" label={label} route="/apk-extractor" />;
}
