/** One provider's response, with rates by ISO 4217 code or metal prices by `xau` and `xag`. */
export interface Quote {
  publishedAtMs: number;
  /** Only positive, finite numbers. */
  values: Record<string, number>;
}

export interface QuoteProvider {
  name: string;
  /** Rejects when the request fails, the response is malformed, or `signal` aborts. */
  fetchQuote(signal: AbortSignal): Promise<Quote>;
}

export interface MetalHistoryProvider {
  /** Resolves to null when the provider has no readable data for the UTC `date`. */
  fetchQuoteOfDate(date: string, signal: AbortSignal): Promise<Quote | null>;
}

/** Each list is in order of preference. */
export interface Providers {
  rates: QuoteProvider[];
  metals: QuoteProvider[];
  metalHistory: MetalHistoryProvider;
}
