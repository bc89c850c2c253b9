import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../lib/numbers';
import { isolateLeftToRight } from '../../../lib/text';
import { useFormatter } from '../../../ui/hooks';
import { getCurrency } from '../../currency';
import { KARATS, KARAT_NUMBERS } from '../../metals';
import { isForeignCash, type LineKey } from '../domain/worksheet';

/** Two decimals, except that a whole amount has none. */
export function formatQarNumber(amountQar: number): string {
  return formatDecimal(amountQar, { minFractionDigits: 2 }).replace(/\.00$/, '');
}

export function useZakatLabels() {
  const { t } = useTranslation(['zakat', 'currency']);
  const { language } = useFormatter();
  const qarUnit = t('currency:qar');

  function getAssetName(assetCode: string): string {
    const karat = KARATS.find((candidate) => candidate === assetCode);
    if (karat !== undefined) {
      return t('goldKarat', { karat: KARAT_NUMBERS[karat] });
    }
    return assetCode === 'silver' ? t('lines.silver') : getCurrency(assetCode).name[language];
  }

  function getLineLabel({ kind, assetCode }: LineKey): string {
    if (kind === 'jewellery') {
      return t('lines.jewellery', { name: getAssetName(assetCode) });
    }
    const isNamedByAsset = kind === 'gold' || isForeignCash({ kind, assetCode });
    return isNamedByAsset ? getAssetName(assetCode) : t(`lines.${kind}`);
  }

  function getLineUnit({ kind, assetCode }: LineKey): string {
    if (assetCode === 'QAR') {
      return qarUnit;
    }
    return kind === 'cash' ? assetCode : t('gramUnit');
  }

  function formatQar(amountQar: number): string {
    const numberText = formatQarNumber(amountQar);
    return `${amountQar < 0 ? isolateLeftToRight(numberText) : numberText}\u00a0${qarUnit}`;
  }

  return { qarUnit, getAssetName, getLineLabel, getLineUnit, formatQar };
}
