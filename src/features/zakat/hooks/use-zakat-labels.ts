import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../lib/numbers';
import { isolateLeftToRight } from '../../../lib/text';
import { KARATS, KARAT_NUMBERS } from '../../metals';
import type { LineKey } from '../domain/worksheet';

/** Two decimals, except that a whole amount has none. */
export function formatQarNumber(amountQar: number): string {
  return formatDecimal(amountQar, { minFractionDigits: 2 }).replace(/\.00$/, '');
}

export function useZakatLabels() {
  const { t } = useTranslation(['zakat', 'currency']);
  const qarUnit = t('currency:qar');

  function getLineLabel({ kind, assetCode }: LineKey): string {
    if (kind !== 'gold') {
      return t(`lines.${kind}`);
    }
    const karat = KARATS.find((candidate) => candidate === assetCode) ?? 'k24';
    return t('lines.gold', { karat: KARAT_NUMBERS[karat] });
  }

  function getLineUnit({ assetCode }: LineKey): string {
    return assetCode === 'QAR' ? qarUnit : t('gramUnit');
  }

  function formatQar(amountQar: number): string {
    const numberText = formatQarNumber(amountQar);
    return `${amountQar < 0 ? isolateLeftToRight(numberText) : numberText}\u00a0${qarUnit}`;
  }

  return { qarUnit, getLineLabel, getLineUnit, formatQar };
}
