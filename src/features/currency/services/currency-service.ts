import { selectInPair } from '../../../lib/pairs/select-in-pair';
import type { Clock } from '../../../ports/clock';
import type { NetworkStatusProvider } from '../../../ports/network-status-provider';
import type { RatesSource } from '../../../ports/rates-source';
import type { Database, DocumentDefinition } from '../../../storage';
import {
  BASE_CURRENCY_CODE,
  DEFAULT_CURRENCY_SELECTION,
  currencySelectionSchema,
  rateCacheSchema,
  type CurrencySelection,
  type RateCache,
} from '../domain/rates';
import { createRemoteCache } from './remote-cache';

const rateCacheDefinition: DocumentDefinition<RateCache> = {
  kind: 'document',
  name: 'rateCache',
  schema: rateCacheSchema,
  // A restore would otherwise replace current rates with older ones.
  isBackedUp: false,
};

const selectionDefinition: DocumentDefinition<CurrencySelection> = {
  kind: 'document',
  name: 'currencySelection',
  schema: currencySelectionSchema,
  isBackedUp: true,
};

export const currencyStorage = [rateCacheDefinition, selectionDefinition];

interface CurrencyDependencies {
  clock: Clock;
  database: Database;
  networkStatus: NetworkStatusProvider;
  ratesSource: RatesSource;
}

export type CurrencyService = ReturnType<typeof createCurrencyService>;

export function createCurrencyService(dependencies: CurrencyDependencies) {
  const { clock, database, networkStatus, ratesSource } = dependencies;
  const selection = database.getDocument(selectionDefinition, DEFAULT_CURRENCY_SELECTION);

  async function downloadRates(): Promise<RateCache> {
    const { base, time, rates } = await ratesSource.getLatest(BASE_CURRENCY_CODE);
    const fetchedAt = new Date(clock.getNowMs()).toISOString();
    return { base, rates: { ...rates, [base]: 1 }, fetchedAt, publishedAt: time };
  }

  return {
    rateCache: createRemoteCache({
      clock,
      networkStatus,
      document: database.getOptionalDocument(rateCacheDefinition),
      downloadValue: downloadRates,
    }),
    selection,

    selectCurrency(side: 'from' | 'to', code: string): void {
      const { fromCode, toCode, favoriteCodes } = selection.getValue();
      const { from, to } = selectInPair({ from: fromCode, to: toCode }, side, code);
      selection.setValue({ fromCode: from, toCode: to, favoriteCodes });
    },

    toggleFavorite(code: string): void {
      const { favoriteCodes, ...pair } = selection.getValue();
      selection.setValue({
        ...pair,
        favoriteCodes: favoriteCodes.includes(code)
          ? favoriteCodes.filter((favoriteCode) => favoriteCode !== code)
          : [...favoriteCodes, code],
      });
    },
  };
}
