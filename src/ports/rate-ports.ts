import type { MetalHistorySource } from './metal-history-source';
import type { MetalSource } from './metal-source';
import type { RatesSource } from './rates-source';

export interface RatePorts {
  metalHistorySource: MetalHistorySource;
  metalSource: MetalSource;
  ratesSource: RatesSource;
}
