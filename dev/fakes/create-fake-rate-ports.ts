import { addDays, getLocalDate } from '../../src/lib/calendar';
import type { CorePorts } from '../../src/ports/core-ports';
import type { RatePorts } from '../../src/ports/rate-ports';

// prettier-ignore
const USD_RATES: Record<string, number> = {
  USD: 1, QAR: 3.64, SAR: 3.75, AED: 3.6725, KWD: 0.307, BHD: 0.376, OMR: 0.3845,
  AUD: 1.52, BDT: 122.3, CAD: 1.38, CHF: 0.8, CNY: 7.12, EGP: 47.5, EUR: 0.862, GBP: 0.748,
  IDR: 16_600, INR: 88.7, IRR: 42_000, JOD: 0.709, JPY: 152.4, KES: 129.2, LBP: 89_500,
  LKR: 303.5, MAD: 9.24, NPR: 141.9, PHP: 58.4, PKR: 281.2, SDG: 601.5, TND: 2.93, TRY: 42.1,
};

/** Each day's price in thousandths of the latest one, oldest first. */
const HISTORY_PERMILLES = [
  966, 968, 963, 960, 962, 969, 973, 972, 978, 982, 980, 976, 973, 975, 981, 986, 984, 985, 990,
  995, 992, 987, 984, 986, 991, 997, 1002, 998, 996, 1000,
];

/** Fixed prices, dated by `clock`. Every request fails while `networkStatus` is offline. */
export function createFakeRatePorts({
  clock,
  networkStatus,
}: Pick<CorePorts, 'clock' | 'networkStatus'>) {
  const backend = {
    /** `stalled` never responds, which holds a screen in its loading state. */
    state: 'available' as 'available' | 'failing' | 'stalled',
    /** How long before each request its data was published. */
    dataAgeMs: 0,
    rates: { ...USD_RATES },
    spot: { xau: 2400.5, xag: 30.1 },
    historyPermilles: HISTORY_PERMILLES,
    requests: [] as string[],
  };

  const getPublishedMs = () => clock.getNowMs() - backend.dataAgeMs;

  async function sendRequest(request: string): Promise<void> {
    backend.requests.push(request);
    if (!networkStatus.getValue() || backend.state === 'failing') {
      throw new Error(`the fake backend is unreachable for request "${request}"`);
    }
    if (backend.state === 'stalled') {
      await new Promise(() => undefined);
    }
  }

  const ports: RatePorts = {
    ratesSource: {
      async getLatest(base) {
        await sendRequest(`rates ${base}`);
        const time = new Date(getPublishedMs()).toISOString();
        return { base: 'USD', time, rates: { ...backend.rates } };
      },
    },
    metalSource: {
      async getSpot() {
        await sendRequest('spot');
        return { ...backend.spot, at: new Date(getPublishedMs()).toISOString() };
      },
    },
    metalHistorySource: {
      async getHistory(dayCount) {
        await sendRequest(`history ${dayCount}`);
        const lastDate = getLocalDate(getPublishedMs(), 'UTC');
        const permilles = backend.historyPermilles.slice(-dayCount);
        return permilles.map((permille, index) => ({
          date: addDays(lastDate, index + 1 - permilles.length),
          xau: (backend.spot.xau * permille) / 1000,
          xag: (backend.spot.xag * permille) / 1000,
        }));
      },
    },
  };
  return { ...ports, ratesBackend: backend };
}
