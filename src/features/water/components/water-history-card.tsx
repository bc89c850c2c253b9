import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../../lib/calendar';
import { formatDecimal } from '../../../lib/numbers';
import { Card, Row, Text, useFormatter } from '../../../ui';
import { BarChart } from '../../../ui/charts/bar-chart';
import { useWaterService } from '../hooks/use-water-service';

export function WaterHistoryCard({ today, goalMl }: { today: LocalDate; goalMl: number }) {
  const { t } = useTranslation(['water', 'common']);
  const formatter = useFormatter();
  const dailyTotals = useWaterService().listDailyTotals(today);
  const totalsMl = dailyTotals.map(({ totalMl }) => totalMl);
  const sumMl = totalsMl.reduce((sum, totalMl) => sum + totalMl, 0);
  const metDayCount = totalsMl.filter((totalMl) => totalMl >= goalMl).length;

  return (
    <Card gap={10}>
      <Row justify="space-between" align="baseline" style={styles.header}>
        <Text role="heading" variant="subhead" weight="600">
          {t('history.title')}
        </Text>
        {sumMl > 0 && (
          <Text variant="footnote" color="textSecondary">
            {t('history.metDays', { count: metDayCount })}
          </Text>
        )}
      </Row>
      {sumMl === 0 ? (
        <Text variant="footnote" color="textSecondary">
          {t('history.empty')}
        </Text>
      ) : (
        <BarChart
          values={totalsMl}
          targetValue={goalMl}
          tint="water"
          startLabel={formatter.formatDate(dailyTotals[0]?.date ?? today)}
          endLabel={t('common:date.today')}
          summary={t('history.summary', {
            average: formatDecimal(sumMl / totalsMl.length),
            highest: formatDecimal(Math.max(...totalsMl)),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { flexWrap: 'wrap', rowGap: 0 } });
