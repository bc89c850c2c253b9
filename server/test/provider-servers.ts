import { createProviders } from '../src/providers/create-providers';
import { toUtcDate } from '../src/time';
import { respondWithJson, startLocalServer, type Responder } from './local-http-server';

const GULF_RATES = { QAR: 3.64, SAR: 3.75, AED: 3.6725, KWD: 0.307, BHD: 0.376, OMR: 0.3845 };

interface ProviderState {
  /** A missing key is left out of the response. */
  values: Record<string, number | undefined>;
  /** Each replaces one response, before `failure` applies. */
  nextResponders: Responder[];
  /** Replaces every response. */
  failure: Responder | null;
  requestPaths: string[];
}

function createState(values: ProviderState['values']): ProviderState {
  return { values, nextResponders: [], failure: null, requestPaths: [] };
}

/** One loopback HTTP server that responds in the formats of the three providers. */
export async function startProviderServers(getNowMs: () => number) {
  const frankfurter = createState({ ...GULF_RATES, EUR: 0.86, EGP: 47.5 });
  const currencyApi = createState({ ...GULF_RATES, EUR: 0.87, EGP: 47.6, XAU: 0.0004, XAG: 0.032 });
  const currencyApiHistory = createState({ XAU: 0.0005, XAG: 0.04 });
  const goldApi = createState({ XAU: 2400.5, XAG: 30.1 });

  function routeRequest(path: string): { state: ProviderState; body: unknown } {
    const [, service, version = '', symbol = ''] = path.split('/');
    const today = toUtcDate(getNowMs());
    if (service === 'frankfurter') {
      const rows = Object.entries(frankfurter.values).filter(([, rate]) => rate !== undefined);
      const body = rows.map(([quote, rate]) => ({ date: today, base: 'USD', quote, rate }));
      return { state: frankfurter, body };
    }
    if (service === 'gold-api') {
      const updatedAt = new Date(getNowMs()).toISOString();
      const price = goldApi.values[symbol];
      const otherFields = { currency: 'USD', exchangeRate: 1, updatedAtReadable: 'just now' };
      return { state: goldApi, body: { symbol, price, updatedAt, ...otherFields } };
    }
    const state = version === 'latest' ? currencyApi : currencyApiHistory;
    const entries = Object.entries(state.values).map(([key, value]) => [key.toLowerCase(), value]);
    const date = version === 'latest' ? today : version;
    return { state, body: { date, usd: Object.fromEntries(entries) } };
  }

  const { origin, stop } = await startLocalServer(({ url: path = '' }, response) => {
    const { state, body } = routeRequest(path);
    state.requestPaths.push(path);
    (state.nextResponders.shift() ?? state.failure ?? respondWithJson(body))(response);
  });

  const createClients = (timeoutMs: number) =>
    createProviders({
      frankfurterOrigin: `${origin}/frankfurter`,
      goldApiOrigin: `${origin}/gold-api`,
      getCurrencyApiOrigin: (version) => `${origin}/currency-api/${version}`,
      timeoutMs,
      retryDelayMs: 1,
      goldApiDelayMs: 1,
    });
  return { frankfurter, currencyApi, currencyApiHistory, goldApi, createClients, stop };
}
