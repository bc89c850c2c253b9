import { writeFileSync } from 'node:fs';

import { CURRENCY_CODES } from '@reminders-toolbox/contract';

// Hermes has no Intl.DisplayNames, so the names come from the CLDR data in Node's ICU.
const OUTPUT_PATH = 'src/features/currency/domain/currencies.json';

/** CLDR names that are too long for a row, ungrammatical, or not the usual name. */
const NAME_OVERRIDES: Record<string, { en?: string; ar?: string }> = {
  AED: { en: 'UAE Dirham' },
  BAM: { en: 'Bosnian Mark', ar: 'مارك بوسني' },
  INR: { ar: 'روبية هندية' },
  LBP: { ar: 'ليرة لبنانية' },
  NPR: { ar: 'روبية نيبالية' },
  PKR: { ar: 'روبية باكستانية' },
};

const englishNames = new Intl.DisplayNames('en', { type: 'currency', fallback: 'none' });
const arabicNames = new Intl.DisplayNames('ar', { type: 'currency', fallback: 'none' });
const regionNames = ['en', 'ar'].map(
  (language) => new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }),
);

/** Names that people search for, and that neither the currency's nor the region's name contains. */
const SEARCH_ALIASES: Record<string, string> = {
  AED: 'Dubai دبي',
  EUR: 'Europe أوروبا',
  GBP: 'UK Britain England sterling بريطانيا بريطاني إنجلترا باوند',
  OMR: 'riyal',
  SAR: 'KSA',
  TRY: 'Turkey',
  USD: 'USA America أمريكا',
};

/** A code starts with its ISO 3166 region, except that those of several countries start with X. */
function getSearchTerms(code: string): string {
  const regionCode = code.slice(0, 2);
  const countryNames = code.startsWith('X') ? [] : regionNames.map((names) => names.of(regionCode));
  const terms = [...countryNames, SEARCH_ALIASES[code]].filter(Boolean).join(' ');
  // "Hong Kong SAR China" would match the code of the Saudi riyal.
  return terms.replace(' SAR ', ' ');
}

function describeCurrency(code: string) {
  const name = { en: englishNames.of(code), ar: arabicNames.of(code), ...NAME_OVERRIDES[code] };
  if (name.en === undefined || name.ar === undefined) {
    throw new Error(`CLDR ${process.versions.cldr} has no English or Arabic name for ${code}`);
  }
  const format = new Intl.NumberFormat('en', { style: 'currency', currency: code });
  const fractionDigits = format.resolvedOptions().maximumFractionDigits;
  return { code, name, searchTerms: getSearchTerms(code), fractionDigits };
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify(CURRENCY_CODES.map(describeCurrency), null, 2)}\n`);
