import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../../lib/calendar';
import { ListRow, useCurrentTime, useFormatter, useObservableValue } from '../../../ui';
import { useBackupService } from '../../backup';
import { BackUpSheet } from './back-up-sheet';

export function BackUpRow() {
  const { t } = useTranslation('backup');
  const formatter = useFormatter();
  const { today, timeZone } = useCurrentTime();
  const lastBackup = useObservableValue(useBackupService().lastBackup);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describeLastBackup(): string {
    if (lastBackup === null) {
      return t('backUp.never');
    }
    const date = formatter.formatRelativeDate(
      getLocalDate(Date.parse(lastBackup.at), timeZone),
      today,
    );
    return lastBackup.destination === 'share' ? t('backUp.sharedOn', { date }) : date;
  }

  return (
    <>
      <ListRow
        icon={Download}
        title={t('backUp.title')}
        value={describeLastBackup()}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <BackUpSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
