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

function describeCurrency(code: string) {
  const name = { en: englishNames.of(code), ar: arabicNames.of(code), ...NAME_OVERRIDES[code] };
  if (name.en === undefined || name.ar === undefined) {
    throw new Error(`CLDR ${process.versions.cldr} has no English or Arabic name for ${code}`);
  }
  const format = new Intl.NumberFormat('en', { style: 'currency', currency: code });
  return { code, name, fractionDigits: format.resolvedOptions().maximumFractionDigits };
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify(CURRENCY_CODES.map(describeCurrency), null, 2)}\n`);
