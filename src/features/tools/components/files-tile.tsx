import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from './tool-tiles';

export function FilesTile() {
  const { t } = useTranslation('files');
  return <ShortcutTile icon={Folder} tint="files" label={t('title')} route="/files" />;
}
