import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from './tool-tiles';

export function CleanerTile() {
  const { t } = useTranslation('cleaner');
  return <ShortcutTile icon={BrushCleaning} tint="cleaner" label={t('tile')} route="/cleaner" />;
}
