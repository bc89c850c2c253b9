import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';

import { useObservableValue } from '../../../ui';
import { useUnitsService } from '../../units';
import { ValueTile } from './tool-tiles';

export function UnitsTile() {
  const { t } = useTranslation('units');
  const [lastPair] = useObservableValue(useUnitsService().selection).recentPairs;
  const value =
    lastPair === undefined
      ? t('tile.unusedValue')
      : t('tile.pair', {
          from: t(`symbols.${lastPair.fromUnitId}`),
          to: t(`symbols.${lastPair.toUnitId}`),
        });
  return (
    <ValueTile
      icon={Ruler}
      tint="units"
      route="/units"
      label={t('tile.label')}
      value={value}
      detail={t(lastPair === undefined ? 'tile.unusedDetail' : 'tile.lastUsed')}
    />
  );
}
