import { parseDecimal } from '../../../lib/numbers/index.ts';
import { calculateKaratPrices, type MetalPrice } from '../../metals/index.ts';
import { findAmountProblem, type Worksheet } from './worksheet.ts';

/** QAR per unit of each asset code whose price is known. */
export type AssetPrices = Record<string, number>;

interface PriceSources {
  metalPrice: MetalPrice | null;
  manualPriceTexts: Worksheet['manualPriceTexts'];
}

function parseManualPrice(priceText: string): number | null {
  const price = findAmountProblem(priceText) === null ? parseDecimal(priceText) : null;
  return price === 0 ? null : price;
}

export function getAssetPrices({ metalPrice, manualPriceTexts }: PriceSources): AssetPrices {
  const goldPrice = metalPrice?.goldQarPerGram.k24 ?? parseManualPrice(manualPriceTexts.gold);
  const silverPrice = metalPrice?.silverQarPerGram ?? parseManualPrice(manualPriceTexts.silver);
  return {
    QAR: 1,
    ...(goldPrice !== null && calculateKaratPrices(goldPrice)),
    ...(silverPrice !== null && { silver: silverPrice }),
  };
}
