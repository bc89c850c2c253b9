import type { Clock } from '../../../ports/clock';
import type { MetalHistorySource } from '../../../ports/metal-history-source';
import type { MetalSource } from '../../../ports/metal-source';
import type { NetworkStatusProvider } from '../../../ports/network-status-provider';
import type { Database, DocumentDefinition } from '../../../storage';
import { createRemoteCache, type CurrencyService } from '../../currency';
import { HISTORY_DAY_COUNT } from '../domain/gold-trend';
import {
  calculateKaratPrices,
  convertToQarPerGram,
  metalPriceSchema,
  type MetalPrice,
} from '../domain/metal-price';

/** The riyal's official peg, used until rates have been downloaded. */
const PEGGED_QAR_PER_USD = 3.64;

const metalPriceDefinition: DocumentDefinition<MetalPrice> = {
  kind: 'document',
  name: 'metalPrice',
  schema: metalPriceSchema,
  // A restore would otherwise replace current prices with older ones.
  isBackedUp: false,
};

export const metalsStorage = [metalPriceDefinition];

interface MetalsDependencies {
  clock: Clock;
  currency: CurrencyService;
  database: Database;
  metalHistorySource: MetalHistorySource;
  metalSource: MetalSource;
  networkStatus: NetworkStatusProvider;
}

export type MetalsService = ReturnType<typeof createMetalsService>;

export function createMetalsService(dependencies: MetalsDependencies) {
  const { clock, currency, database, metalHistorySource, metalSource } = dependencies;
  const document = database.getOptionalDocument(metalPriceDefinition);

  async function downloadPrice(): Promise<MetalPrice> {
    const [spot, historyDays] = await Promise.all([
      metalSource.getSpot(),
      // The price is still useful with the previous history.
      metalHistorySource.getHistory(HISTORY_DAY_COUNT).catch(() => null),
      currency.rateCache.refreshIfExpired(),
    ]);
    const qarPerUsd = currency.rateCache.getValue()?.rates.QAR ?? PEGGED_QAR_PER_USD;
    const goldHistory = historyDays?.map(({ date, xau }) => ({
      date,
      k24QarPerGram: convertToQarPerGram(xau, qarPerUsd),
    }));
    return {
      fetchedAt: new Date(clock.getNowMs()).toISOString(),
      publishedAt: spot.at,
      goldQarPerGram: calculateKaratPrices(convertToQarPerGram(spot.xau, qarPerUsd)),
      silverQarPerGram: convertToQarPerGram(spot.xag, qarPerUsd),
      goldHistory: goldHistory ?? document.getValue()?.goldHistory ?? [],
    };
  }

  return {
    priceCache: createRemoteCache({ ...dependencies, document, downloadValue: downloadPrice }),
  };
}
