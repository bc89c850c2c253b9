import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MS_PER_DAY } from '../../../lib/calendar';
import { Banner, useCurrentTime, useObservableValue, useRecords } from '../../../ui';
import { useBackupService } from '../../backup';
import { useRemindersService } from '../../reminders';
import { BackUpSheet } from './back-up-sheet';

const MAX_BACKUP_AGE_MS = 30 * MS_PER_DAY;

/** Appears when the last backup, or without one the first reminder, is over 30 days old. */
export function BackupNotice() {
  const { t } = useTranslation('backup');
  const { nowMs } = useCurrentTime();
  const lastBackup = useObservableValue(useBackupService().lastBackup);
  const tasks = useRecords(useRemindersService().tasks);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTooOld = (instant: string) => nowMs - Date.parse(instant) > MAX_BACKUP_AGE_MS;
  const isDue = lastBackup
    ? isTooOld(lastBackup.at)
    : tasks.some(({ createdAt }) => isTooOld(createdAt));

  return (
    <>
      {isDue && (
        <Banner
          title={lastBackup ? t('notice.outdated') : t('notice.never')}
          message={t('notice.message')}
          action={{ label: t('notice.action'), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      {isSheetOpen && <BackUpSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
