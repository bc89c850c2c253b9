import History from 'lucide-react-native/icons/history';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getLocalDate } from '../../../lib/calendar';
import { formatDecimal } from '../../../lib/numbers';
import {
  Column,
  ConfirmDialog,
  Row,
  Separator,
  Text,
  useCurrentTime,
  useFormatter,
} from '../../../ui';
import type { BackupFile } from '../../backup';

const SUMMARIZED_COLLECTIONS = [
  'tasks',
  'habits',
  'vehicles',
  'waterLogs',
  'codeRecords',
  'zakatEntries',
] as const;
/** In a shorter window, the icon and full-height rows would push Cancel out of view. */
const MIN_FULL_LAYOUT_HEIGHT = 760;

interface RestoreConfirmationProps {
  backup: BackupFile;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RestoreConfirmation({ backup, onConfirm, onCancel }: RestoreConfirmationProps) {
  const { t } = useTranslation('backup');
  const formatter = useFormatter();
  const { timeZone } = useCurrentTime();
  const isShortWindow = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const date = formatter.formatDate(getLocalDate(Date.parse(backup.createdAt), timeZone), {
    hasYear: true,
  });
  const counts = SUMMARIZED_COLLECTIONS.map((name) => ({
    name,
    rowCount: backup.data[name]?.length ?? 0,
  }));

  return (
    <ConfirmDialog
      icon={isShortWindow ? undefined : History}
      title={t('restore.confirmTitle')}
      message={t('restore.confirmMessage', { date })}
      actions={[{ label: t('restore.confirm'), variant: 'destructive', onPress: onConfirm }]}
      onCancel={onCancel}
    >
      <Column>
        {counts
          .filter(({ name, rowCount }) => name === 'tasks' || rowCount > 0)
          .map(({ name, rowCount }) => (
            <Fragment key={name}>
              <Separator />
              <Row
                accessible
                justify="space-between"
                style={{ minHeight: isShortWindow ? 32 : 36 }}
              >
                <Text variant="subhead" color="textSecondary">
                  {t(`contents.${name}`)}
                </Text>
                <Text variant="subhead" weight="600">
                  {formatDecimal(rowCount)}
                </Text>
              </Row>
            </Fragment>
          ))}
      </Column>
    </ConfirmDialog>
  );
}
