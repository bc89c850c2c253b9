import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../lib/numbers';
import { ValueRow } from '../../../ui/lists/value-row';
import type { ZakatEntry } from '../domain/records';
import { useZakatLabels } from './use-zakat-labels';

type Totals = Omit<ZakatEntry, 'id' | 'date'>;

/** Returns the rows as an array, so that a `ListGroup` separates them. */
export function useTotalsRows({ assetsQar, debtsQar, nisabQar, dueQar }: Totals) {
  const { t } = useTranslation('zakat');
  const { qarUnit } = useZakatLabels();
  const rows = [
    { title: t('breakdown.assets'), amountQar: assetsQar },
    { title: t('lines.debts'), amountQar: -debtsQar },
    { title: t('breakdown.net'), amountQar: assetsQar - debtsQar },
    { title: t('breakdown.nisab'), amountQar: nisabQar },
    { title: t('due'), amountQar: dueQar, tint: 'zakat' as const },
  ];
  return rows.map(({ amountQar, ...row }) => (
    <ValueRow
      key={row.title}
      {...row}
      amountText={formatDecimal(amountQar, { minFractionDigits: 2 })}
      unit={qarUnit}
    />
  ));
}
