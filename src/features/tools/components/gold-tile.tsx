import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getLocalDate } from '../../../lib/calendar';
import { useCurrentTime, useFormatter, useObservableValue } from '../../../ui';
import { LinePlot } from '../../../ui/charts/line-plot';
import { getValueRange } from '../../../ui/charts/plot-scale';
import { formatCurrencyAmount } from '../../currency';
import { getGoldTrend, useMetalsService } from '../../metals';
import { ValueTile } from './tool-tiles';

const SPARKLINE_WINDOW_FRACTION = 0.3;
const SPARKLINE_HEIGHT = 64;

export function GoldTile() {
  const { t } = useTranslation('metals');
  const formatter = useFormatter();
  const { timeZone, today } = useCurrentTime();
  const { width: windowWidth } = useWindowDimensions();
  const price = useObservableValue(useMetalsService().priceCache);
  const tile = { icon: Coins, tint: 'metals', route: '/gold', label: t('tile.label') } as const;
  if (price === null) {
    return <ValueTile {...tile} value={t('tile.unusedValue')} detail={t('tile.unusedDetail')} />;
  }

  const trend = getGoldTrend(price, 'k24', timeZone);
  const priceDate = getLocalDate(Date.parse(price.publishedAt), timeZone);
  const dateText = priceDate === today ? null : formatter.formatRelativeDate(priceDate, today);
  return (
    <ValueTile
      {...tile}
      isProminent
      value={formatCurrencyAmount(price.goldQarPerGram.k24, 'QAR')}
      detail={formatter.joinDetails(t('tile.unit'), t('karat', { karat: 24 }), dateText)}
      accessory={
        trend && (
          <LinePlot
            points={trend.points}
            range={getValueRange(trend.points)}
            width={windowWidth * SPARKLINE_WINDOW_FRACTION}
            height={SPARKLINE_HEIGHT}
            tint="metals"
          />
        )
      }
    />
  );
}
