import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { FOLLOW_UP_COUNT } from '../../../lib/notifications/request';
import { OptionRow, useFormatter } from '../../../ui';
import { FOLLOW_UP_INTERVALS_MIN } from '../domain/task';

interface FollowUpRowProps {
  followUpMin: number | null;
  onChange: (followUpMin: number | null) => void;
}

export function FollowUpRow({ followUpMin, onChange }: FollowUpRowProps) {
  const { t } = useTranslation('scheduling');
  const { formatDuration } = useFormatter();
  const intervalOptions = FOLLOW_UP_INTERVALS_MIN.map((intervalMin) => ({
    value: intervalMin,
    label: t('followUp.interval', { duration: formatDuration(intervalMin) }),
    subtitle: t('followUp.limit', {
      repeatCount: FOLLOW_UP_COUNT,
      duration: formatDuration(FOLLOW_UP_COUNT * intervalMin),
    }),
  }));
  return (
    <OptionRow
      icon={Repeat}
      title={t('followUp.title')}
      options={[{ value: null, label: t('followUp.off') }, ...intervalOptions]}
      value={followUpMin}
      onSelect={onChange}
    />
  );
}
