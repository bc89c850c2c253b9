import { formatResult } from '../../../lib/numbers/format-result.ts';
import { createSearchMatcher, normalizeSearchText } from '../../../lib/text/index.ts';
import currencyList from './currencies.json';

export interface Currency {
  code: string;
  name: { en: string; ar: string };
  /** The country's names in both languages, and common aliases. */
  searchTerms: string;
  fractionDigits: number;
}

const GULF_CODES = ['QAR', 'SAR', 'AED', 'KWD', 'BHD', 'OMR'];
/** The major currencies, and those of the largest expatriate communities in the Gulf. */
const COMMON_CODES = ['USD', 'EUR', 'GBP', 'INR', 'PKR', 'BDT', 'NPR', 'PHP', 'EGP', 'JOD', 'TRY'];
const DEFAULT_FRACTION_DIGITS = 2;

const CURRENCIES: readonly Currency[] = currencyList;

/** A code that this release doesn't know is its own name. */
export function getCurrency(code: string): Currency {
  return (
    CURRENCIES.find((currency) => currency.code === code) ?? {
      code,
      name: { en: code, ar: code },
      searchTerms: '',
      fractionDigits: DEFAULT_FRACTION_DIGITS,
    }
  );
}

export function formatCurrencyAmount(amount: number, code: string): string {
  return formatResult(amount, getCurrency(code).fractionDigits);
}

/** Groups the `codes` whose code, name or country in either language matches `query`. */
export function searchCurrencies(codes: readonly string[], query: string) {
  // The names have no definite article, and people type one: الريال السعودي.
  const matchesQuery = createSearchMatcher(query.replace(/(^|\s)ال(?=\S)/g, '$1'));
  const listMatches = (groupCodes: readonly string[]) =>
    groupCodes
      .filter((code) => codes.includes(code))
      .map(getCurrency)
      .filter(({ code, name, searchTerms }) =>
        matchesQuery(normalizeSearchText(`${code} ${name.en} ${name.ar} ${searchTerms}`)),
      );
  const otherCodes = codes.filter(
    (code) => !GULF_CODES.includes(code) && !COMMON_CODES.includes(code),
  );
  const groups = [
    { id: 'gulf', currencies: listMatches(GULF_CODES) },
    { id: 'common', currencies: listMatches(COMMON_CODES) },
    { id: 'other', currencies: listMatches(otherCodes.sort()) },
  ] as const;
  return groups.filter(({ currencies }) => currencies.length > 0);
}
