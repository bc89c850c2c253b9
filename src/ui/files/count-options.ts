import { formatDecimal } from '../../lib/numbers';

/** For a plural message: `count` selects the form, and `amount` is its text with digit grouping. */
export function getCountOptions(count: number) {
  return { count, amount: formatDecimal(count) };
}
