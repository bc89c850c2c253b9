import History from 'lucide-react-native/icons/history';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from './tool-tiles';

export function ScanCodeTile() {
  const { t } = useTranslation('codes');
  return <ShortcutTile icon={ScanLine} tint="codes" label={t('tiles.scan')} route="/codes/scan" />;
}

export function CreateCodeTile() {
  const { t } = useTranslation('codes');
  return (
    <ShortcutTile icon={QrCode} tint="codes" label={t('tiles.create')} route="/codes/create" />
  );
}

export function CodeHistoryTile() {
  const { t } = useTranslation('codes');
  return (
    <ShortcutTile icon={History} tint="codes" label={t('tiles.history')} route="/codes/history" />
  );
}
