export interface LatestRates {
  base: string;
  /** When the rates were published, as an ISO 8601 instant. */
  time: string;
  /** Units of each currency per unit of `base`, by ISO 4217 code. */
  rates: Record<string, number>;
}

export interface RatesSource {
  /** Rejects on a timeout, a network error, a refusal or a malformed response. */
  getLatest(base: string): Promise<LatestRates>;
}
