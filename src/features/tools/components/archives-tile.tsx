import FileArchive from 'lucide-react-native/icons/file-archive';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from './tool-tiles';

export function ArchivesTile() {
  const { t } = useTranslation('archives');
  return <ShortcutTile icon={FileArchive} tint="archives" label={t('title')} route="/archives" />;
}
