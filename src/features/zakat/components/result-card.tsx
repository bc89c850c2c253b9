import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isolateLeftToRight } from '../../../lib/text';
import { Badge, Card, Icon, ProgressBar, Row, SPACING, Text, useTheme } from '../../../ui';
import { NO_RESULT_TEXT } from '../../../ui/conversion';
import { FocalAmount } from '../../../ui/primitives/focal-amount';
import { KARATS } from '../../metals';
import type { ZakatAssessment, ZakatResult } from '../domain/calculate-zakat';
import { formatQarNumber, useZakatLabels } from '../hooks/use-zakat-labels';

const RATE_TEXT = isolateLeftToRight('2.5%');

/** Whole riyals, unless rounding would make two different amounts look equal. */
function useSummaryAmounts({ netQar, nisabQar }: ZakatAssessment) {
  const { formatQar } = useZakatLabels();
  const roundAmount = Math.round(netQar) === Math.round(nisabQar) ? Number : Math.round;
  return { net: formatQar(roundAmount(netQar)), nisab: formatQar(roundAmount(nisabQar)) };
}

function DueCard({ assessment }: { assessment: ZakatAssessment }) {
  const { t } = useTranslation('zakat');
  const { qarUnit } = useZakatLabels();
  const { scheme, tints } = useTheme();
  const amounts = useSummaryAmounts(assessment);
  const color = scheme === 'light' ? 'surface' : 'textPrimary';
  const backgroundColor = scheme === 'light' ? tints.zakat.text : tints.zakat.subtle;
  return (
    <Card gap={2} aria-live="polite" style={{ backgroundColor }}>
      <Row justify="space-between" style={styles.heading}>
        <Text variant="subhead" weight="600" color={color}>
          {t('due')}
        </Text>
        <Row gap={6}>
          <Icon icon={CircleCheck} size={16} color={color} />
          <Text variant="subhead" weight="600" color={color}>
            {t('meetsNisab')}
          </Text>
        </Row>
      </Row>
      <FocalAmount
        text={formatQarNumber(assessment.dueQar)}
        color={color}
        unit={qarUnit}
        unitColor={color}
      />
      <Text variant="footnote" color={color}>
        {t('dueSummary', { rate: RATE_TEXT, ...amounts })}
      </Text>
    </Card>
  );
}

function BelowNisabCard({ assessment }: { assessment: ZakatAssessment }) {
  const { t } = useTranslation('zakat');
  const { qarUnit } = useZakatLabels();
  const amounts = useSummaryAmounts(assessment);
  return (
    <Card gap={SPACING.xs} aria-live="polite">
      <Row justify="space-between" style={styles.heading}>
        <Text variant="subhead" weight="600" color="textSecondary">
          {t('due')}
        </Text>
        <Badge tint="neutral" label={t('belowNisab')} />
      </Row>
      <FocalAmount text={formatQarNumber(assessment.dueQar)} unit={qarUnit} />
      <ProgressBar
        tint="zakat"
        label={t('nisabProgress')}
        fraction={assessment.netQar / assessment.nisabQar}
      />
      <Text variant="footnote" color="textSecondary" style={{ paddingTop: SPACING.xs }}>
        {t('belowNisabSummary', amounts)}
      </Text>
    </Card>
  );
}

function IncompleteCard({ result }: { result: Exclude<ZakatResult, ZakatAssessment> }) {
  const { t } = useTranslation('zakat');

  function describeCause(): string {
    if (result.status !== 'missingPrice') {
      return t(`incomplete.${result.status}`);
    }
    if (result.assetCode === 'silver') {
      return t('incomplete.silver');
    }
    const isGold = KARATS.some((karat) => karat === result.assetCode);
    return isGold ? t('incomplete.gold') : t('incomplete.rate', { code: result.assetCode });
  }

  return (
    <Card gap={2} aria-live="polite">
      <Text variant="subhead" weight="600" color="textSecondary">
        {t('due')}
      </Text>
      <FocalAmount text={NO_RESULT_TEXT} color="textSecondary" />
      <Text variant="footnote">{describeCause()}</Text>
    </Card>
  );
}

export function ResultCard({ result }: { result: ZakatResult }) {
  if (result.status !== 'complete') {
    return <IncompleteCard result={result} />;
  }
  return result.meetsNisab ? (
    <DueCard assessment={result} />
  ) : (
    <BelowNisabCard assessment={result} />
  );
}

const styles = StyleSheet.create({ heading: { flexWrap: 'wrap', rowGap: 0 } });
