/** Gold (`xau`) and silver (`xag`) in USD per troy ounce, at the ISO 8601 instant `at`. */
export interface MetalSpot {
  xau: number;
  xag: number;
  at: string;
}

export interface MetalSource {
  /** Rejects on a timeout, a network error, a refusal or a malformed response. */
  getSpot(): Promise<MetalSpot>;
}
