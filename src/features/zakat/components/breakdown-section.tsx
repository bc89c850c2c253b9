import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../../lib/calendar';
import { formatDecimal } from '../../../lib/numbers';
import { Button, Footnote, ListGroup, Section, useCurrentTime, useRecords } from '../../../ui';
import { ValueRow } from '../../../ui/lists/value-row';
import type { ZakatAssessment } from '../domain/calculate-zakat';
import { getLineId } from '../domain/worksheet';
import { useZakatLabels } from '../hooks/use-zakat-labels';
import { useZakatService } from '../hooks/use-zakat-service';
import { useTotalsRows } from '../hooks/use-totals-rows';

export function BreakdownSection({ assessment }: { assessment: ZakatAssessment }) {
  const { t } = useTranslation('zakat');
  const { qarUnit, getLineLabel } = useZakatLabels();
  const { timeZone, today } = useCurrentTime();
  const zakat = useZakatService();
  const totalsRows = useTotalsRows(assessment);
  const assetLines = assessment.countedLines.filter(({ line }) => line.kind !== 'debts');
  const isSaved = useRecords(zakat.entries).some(
    ({ date, assetsQar, debtsQar, nisabQar }) =>
      assetsQar === assessment.assetsQar &&
      debtsQar === assessment.debtsQar &&
      nisabQar === assessment.nisabQar &&
      getLocalDate(Date.parse(date), timeZone) === today,
  );

  return (
    <>
      <Section title={t('breakdown.title')}>
        {assetLines.length > 1 && (
          <ListGroup>
            {assetLines.map(({ line, valueQar }) => (
              <ValueRow
                key={getLineId(line)}
                title={getLineLabel(line)}
                amountText={formatDecimal(valueQar, { minFractionDigits: 2 })}
                unit={qarUnit}
              />
            ))}
          </ListGroup>
        )}
        <ListGroup>{totalsRows}</ListGroup>
        <Footnote>{t('breakdown.disclaimer')}</Footnote>
      </Section>
      <Button
        icon={isSaved ? Check : Bookmark}
        label={t(isSaved ? 'breakdown.saved' : 'breakdown.save')}
        isDisabled={isSaved}
        onPress={() => zakat.saveEntry(assessment)}
      />
    </>
  );
}
