import { parseDecimal } from '../../../lib/numbers/index.ts';
import { NISAB_GRAMS } from '../../metals/index.ts';
import type { AssetPrices } from './asset-prices.ts';
import { findAmountProblem, type Worksheet, type WorksheetLine } from './worksheet.ts';

const ZAKAT_RATE = 0.025;
/** Absorbs the floating-point error of a sum, so that exactly 85 g on two lines meets nisab. */
const COMPARISON_TOLERANCE_QAR = 1e-6;
const NISAB_ASSET_CODES = { gold: 'k24', silver: 'silver' };

export interface ZakatAssessment {
  status: 'complete';
  /** The lines above zero that count, including debts. */
  countedLines: { line: WorksheetLine; valueQar: number }[];
  assetsQar: number;
  debtsQar: number;
  netQar: number;
  nisabQar: number;
  meetsNisab: boolean;
  dueQar: number;
}

export type ZakatResult =
  | ZakatAssessment
  | { status: 'invalidAmount' }
  | { status: 'jewelleryUndecided' }
  | { status: 'missingPrice'; assetCode: string };

function getAmount({ amountText }: WorksheetLine): number {
  return parseDecimal(amountText) ?? 0;
}

/** Returns null when the line's amount is empty, zero or invalid, or its price is unknown. */
export function getLineValueQar(line: WorksheetLine, prices: AssetPrices): number | null {
  const price = prices[line.assetCode];
  const hasAmount = findAmountProblem(line.amountText) === null && getAmount(line) > 0;
  return hasAmount && price !== undefined ? getAmount(line) * price : null;
}

/** Zakat is 2.5% of assets less debts, when that is at least the nisab. Nothing is rounded. */
export function calculateZakat(worksheet: Worksheet, prices: AssetPrices): ZakatResult {
  const { lines, nisabMetal, includesJewellery } = worksheet;
  if (lines.some(({ amountText }) => findAmountProblem(amountText) !== null)) {
    return { status: 'invalidAmount' };
  }
  const nisabPrice = prices[NISAB_ASSET_CODES[nisabMetal]];
  if (nisabPrice === undefined) {
    return { status: 'missingPrice', assetCode: NISAB_ASSET_CODES[nisabMetal] };
  }
  const filledLines = lines.filter((line) => getAmount(line) > 0);
  if (includesJewellery === null && filledLines.some(({ kind }) => kind === 'jewellery')) {
    return { status: 'jewelleryUndecided' };
  }

  const countedLines: ZakatAssessment['countedLines'] = [];
  let assetsQar = 0;
  let debtsQar = 0;
  for (const line of filledLines.filter(({ kind }) => kind !== 'jewellery' || includesJewellery)) {
    const valueQar = getLineValueQar(line, prices);
    if (valueQar === null) {
      return { status: 'missingPrice', assetCode: line.assetCode };
    }
    countedLines.push({ line, valueQar });
    if (line.kind === 'debts') {
      debtsQar += valueQar;
    } else {
      assetsQar += valueQar;
    }
  }

  const netQar = assetsQar - debtsQar;
  const nisabQar = NISAB_GRAMS[nisabMetal] * nisabPrice;
  const meetsNisab = netQar >= nisabQar - COMPARISON_TOLERANCE_QAR;
  const dueQar = meetsNisab ? netQar * ZAKAT_RATE : 0;
  const totals = { assetsQar, debtsQar, netQar, nisabQar, meetsNisab, dueQar };
  return { status: 'complete', countedLines, ...totals };
}
