import { array, boolean, object, string, type InferType } from 'yup';

import { parseDecimal } from '../../../lib/numbers/index.ts';

export const MAX_AMOUNT_TEXT_LENGTH = 24;
const MAX_AMOUNT = 1e12;

/** In display order. `jewellery` is gold or silver that is worn; `debts` is subtracted. */
const LINE_KINDS = [
  'cash',
  'gold',
  'silver',
  'tradeGoods',
  'receivables',
  'jewellery',
  'debts',
] as const;

export const NISAB_METALS = ['gold', 'silver'] as const;
export type NisabMetal = (typeof NISAB_METALS)[number];

const amountTextSchema = string().defined().max(MAX_AMOUNT_TEXT_LENGTH);

const lineSchema = object({
  kind: string().required().oneOf(LINE_KINDS),
  /** What the amount counts: a currency code, or grams of `k24`, `k22`, `k21`, `k18` or `silver`. */
  assetCode: string()
    .required()
    .matches(/^([A-Z]{3}|k(24|22|21|18)|silver)$/),
  amountText: amountTextSchema,
});

// yup runs this even when an element fails `lineSchema`, so one may be null.
function hasUniqueLines(lines: (LineKey | null)[]): boolean {
  return new Set(lines.map((line) => line && getLineId(line))).size === lines.length;
}

/** The calculator's fields as typed. */
export const worksheetSchema = object({
  nisabMetal: string().required().oneOf(NISAB_METALS),
  lines: array(lineSchema)
    .required()
    .test('unique', '${path} must not repeat a kind and assetCode', hasUniqueLines),
  /** Null until the user chooses, because the schools differ. */
  includesJewellery: boolean().nullable().defined(),
  /** QAR per gram of 24K gold and of silver, used while no price has been downloaded. */
  manualPriceTexts: object({ gold: amountTextSchema, silver: amountTextSchema }).required(),
});

export type Worksheet = InferType<typeof worksheetSchema>;
export type WorksheetLine = InferType<typeof lineSchema>;
export type LineKey = Pick<WorksheetLine, 'kind' | 'assetCode'>;

export const EMPTY_WORKSHEET: Worksheet = {
  nisabMetal: 'gold',
  lines: [
    { kind: 'cash', assetCode: 'QAR', amountText: '' },
    { kind: 'gold', assetCode: 'k24', amountText: '' },
    { kind: 'silver', assetCode: 'silver', amountText: '' },
    { kind: 'tradeGoods', assetCode: 'QAR', amountText: '' },
    { kind: 'receivables', assetCode: 'QAR', amountText: '' },
    { kind: 'debts', assetCode: 'QAR', amountText: '' },
  ],
  includesJewellery: null,
  manualPriceTexts: { gold: '', silver: '' },
};

export type AmountProblem = 'notNumber' | 'negative' | 'tooLarge';

export function findAmountProblem(amountText: string): AmountProblem | null {
  const amount = amountText.trim() === '' ? 0 : parseDecimal(amountText);
  if (amount === null) {
    return 'notNumber';
  }
  if (amount < 0) {
    return 'negative';
  }
  return amount >= MAX_AMOUNT ? 'tooLarge' : null;
}

export function getLineId({ kind, assetCode }: LineKey): string {
  return `${kind}:${assetCode}`;
}

export function hasLine(worksheet: Worksheet, key: LineKey): boolean {
  return worksheet.lines.some((line) => getLineId(line) === getLineId(key));
}

/** Replaces the line with the same key, or adds `newLine` after the other lines of its kind. */
export function putLine(worksheet: Worksheet, newLine: WorksheetLine): Worksheet {
  const lines = hasLine(worksheet, newLine)
    ? worksheet.lines.map((line) => (getLineId(line) === getLineId(newLine) ? newLine : line))
    : [...worksheet.lines, newLine];
  lines.sort((first, second) => LINE_KINDS.indexOf(first.kind) - LINE_KINDS.indexOf(second.kind));
  return { ...worksheet, lines };
}

export function removeLine(worksheet: Worksheet, key: LineKey): Worksheet {
  const lines = worksheet.lines.filter((line) => getLineId(line) !== getLineId(key));
  return { ...worksheet, lines };
}

export function isForeignCash({ kind, assetCode }: LineKey): boolean {
  return kind === 'cash' && assetCode !== 'QAR';
}

/** A line is removable when the user can add it again. */
export function isLineRemovable(worksheet: Worksheet, { kind, assetCode }: LineKey): boolean {
  if (kind === 'gold') {
    return worksheet.lines.filter((line) => line.kind === 'gold').length > 1;
  }
  return kind === 'jewellery' || isForeignCash({ kind, assetCode });
}
