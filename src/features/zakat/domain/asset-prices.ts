import { parseDecimal } from '../../../lib/numbers/index.ts';
import { convertCurrency, type Rates } from '../../currency/index.ts';
import { calculateKaratPrices, type MetalPrice } from '../../metals/index.ts';
import { findAmountProblem, type Worksheet } from './worksheet.ts';

/** QAR per unit of each asset code whose price is known. */
export type AssetPrices = Record<string, number>;

interface PriceSources {
  rates: Rates | null;
  metalPrice: MetalPrice | null;
  manualPriceTexts: Worksheet['manualPriceTexts'];
}

function parseManualPrice(priceText: string): number | null {
  const price = findAmountProblem(priceText) === null ? parseDecimal(priceText) : null;
  return price === 0 ? null : price;
}

export function getAssetPrices({ rates, metalPrice, manualPriceTexts }: PriceSources): AssetPrices {
  const prices: AssetPrices = { QAR: 1 };
  for (const fromCode of Object.keys(rates ?? {})) {
    const priceQar = convertCurrency(1, { fromCode, toCode: 'QAR', rates: rates ?? {} });
    if (priceQar !== null) {
      prices[fromCode] = priceQar;
    }
  }
  const goldPrice = metalPrice?.goldQarPerGram.k24 ?? parseManualPrice(manualPriceTexts.gold);
  const silverPrice = metalPrice?.silverQarPerGram ?? parseManualPrice(manualPriceTexts.silver);
  return {
    ...prices,
    ...(goldPrice !== null && calculateKaratPrices(goldPrice)),
    ...(silverPrice !== null && { silver: silverPrice }),
  };
}
