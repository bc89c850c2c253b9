import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '../../../lib/calendar';
import { useCurrentTime } from '../../../ui';
import { useHawl } from '../../zakat';
import { ValueTile } from './tool-tiles';

export function ZakatTile() {
  const { t } = useTranslation(['zakat', 'common']);
  const { today } = useCurrentTime();
  const hawl = useHawl();

  function describeHawl() {
    if (hawl === null) {
      return { value: t('tile.unusedValue'), detail: t('tile.unusedDetail') };
    }
    const count = countDaysBetween(today, hawl.nextDate);
    return count === 0
      ? { value: t('common:date.today'), detail: t('tile.hawlToday') }
      : { value: t('tile.days', { count }), detail: t('tile.untilHawl') };
  }

  return (
    <ValueTile
      icon={HandCoins}
      tint="zakat"
      route="/zakat"
      label={t('title')}
      {...describeHawl()}
    />
  );
}
