import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Column, Footnote, IconTile, ListGroup, ListRow, SPACING, useShowToast } from '../../../ui';
import { useCleanerService } from '../hooks/use-cleaner-service';

/** What the scan could not see: unreadable directories, and the caches of other apps. */
export function ScanNotes({ unreadableDirectoryCount }: { unreadableDirectoryCount: number }) {
  const { t } = useTranslation('cleaner');
  const cleaner = useCleanerService();
  const showToast = useShowToast();
  const clearAppCaches = () =>
    cleaner
      .requestAppCacheClearing()
      .catch(() => showToast({ icon: CircleAlert, message: t('appCaches.failed') }));
  return (
    <Column gap={SPACING.sm}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={AppWindow} tint="neutral" />}
          title={t('appCaches.title')}
          subtitle={t('appCaches.subtitle')}
          hasChevron
          onPress={clearAppCaches}
        />
      </ListGroup>
      {unreadableDirectoryCount > 0 && (
        <Footnote>{t('unreadableCount', { count: unreadableDirectoryCount })}</Footnote>
      )}
    </Column>
  );
}
