import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addDays } from '../../../lib/calendar';
import { formatDecimal } from '../../../lib/numbers';
import { isolateLeftToRight } from '../../../lib/text';
import { Badge, Column, Row, SPACING, Text, useCurrentTime, useFormatter } from '../../../ui';
import { LineChart } from '../../../ui/charts/line-chart';
import { FocalAmount } from '../../../ui/primitives/focal-amount';
import { formatCurrencyAmount } from '../../currency';
import { getGoldTrend, type GoldTrend } from '../domain/gold-trend';
import { KARAT_NUMBERS, type Karat, type MetalPrice } from '../domain/metal-price';

function ChangeBadge({ trend: { changeFraction, dayCount } }: { trend: GoldTrend }) {
  const { t } = useTranslation('metals');
  const hasFallen = changeFraction < 0;
  const percent = formatDecimal(Math.abs(changeFraction) * 100, { minFractionDigits: 1 });
  const change = isolateLeftToRight(`${hasFallen ? '−' : '+'}${percent}%`);
  return (
    <Badge
      tint={hasFallen ? 'danger' : 'success'}
      icon={hasFallen ? TrendingDown : TrendingUp}
      label={t('change', { change, count: dayCount })}
    />
  );
}

interface TrendChartProps {
  trend: GoldTrend;
  touchedIndex: number | null;
  onTouchIndex: (index: number | null) => void;
}

function TrendChart({ trend, ...touchProps }: TrendChartProps) {
  const { t } = useTranslation('metals');
  const formatter = useFormatter();
  const { today } = useCurrentTime();
  const { points, firstDate, lastDate, dayCount } = trend;
  const values = points.map(({ value }) => value);
  const middleDate = addDays(firstDate, Math.floor(dayCount / 2));
  return (
    <LineChart
      {...touchProps}
      points={points}
      tint="metals"
      summary={t('chartSummary', {
        date: formatter.formatDate(firstDate, { hasLongMonth: true }),
        low: formatCurrencyAmount(Math.min(...values), 'QAR'),
        high: formatCurrencyAmount(Math.max(...values), 'QAR'),
      })}
      positionLabels={[...new Set([firstDate, middleDate, lastDate])].map((date) =>
        formatter.formatRelativeDate(date, today, { hasYear: false }),
      )}
    />
  );
}

/** The price of `karat` above its chart. Touching the chart shows that day's price. */
export function PriceHeadline({ price, karat }: { price: MetalPrice; karat: Karat }) {
  const { t } = useTranslation(['metals', 'currency']);
  const formatter = useFormatter();
  const { timeZone } = useCurrentTime();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const trend = getGoldTrend(price, karat, timeZone);
  const touchedPoint = touchedIndex === null ? undefined : trend?.points[touchedIndex];
  const caption =
    touchedPoint === undefined
      ? t('perGramInQatar', { karat: KARAT_NUMBERS[karat] })
      : t('perGramOnDate', {
          karat: KARAT_NUMBERS[karat],
          date: formatter.formatDate(touchedPoint.date),
        });

  return (
    <Column gap={SPACING.sm} style={styles.headline}>
      <Column>
        <Text variant="subhead" color="textSecondary">
          {caption}
        </Text>
        <Row style={styles.priceRow}>
          <Column style={styles.price}>
            <FocalAmount
              text={formatCurrencyAmount(touchedPoint?.value ?? price.goldQarPerGram[karat], 'QAR')}
              unit={t('currency:qar')}
            />
          </Column>
          {trend && <ChangeBadge trend={trend} />}
        </Row>
      </Column>
      {trend && (
        <TrendChart trend={trend} touchedIndex={touchedIndex} onTouchIndex={setTouchedIndex} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: SPACING.xs },
  priceRow: { flexWrap: 'wrap', rowGap: 0 },
  price: { flexGrow: 1, flexBasis: 190 },
});
