import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../lib/numbers';
import { useCurrentTime, useObservableValue, useRevision } from '../../../ui';
import { WATER_ROUTE, useWaterService } from '../../water';
import { TileRing } from './tile-ring';
import { ValueTile } from './tool-tiles';

export function WaterTile() {
  const { t } = useTranslation('water');
  const water = useWaterService();
  const { goalMl } = useObservableValue(water.settings);
  useRevision(water.logs);
  const totalMl = water.getTotalMl(useCurrentTime().today);
  return (
    <ValueTile
      icon={Droplet}
      tint="water"
      label={t('title')}
      route={WATER_ROUTE}
      value={t('amount', { amount: formatDecimal(totalMl) })}
      detail={t('ofGoal', { amount: formatDecimal(goalMl) })}
      accessory={<TileRing tint="water" label={t('title')} fraction={totalMl / goalMl} />}
    />
  );
}
