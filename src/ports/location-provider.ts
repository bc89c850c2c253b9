export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationProvider {
  /** Reads one coarse position; null when location services are off or give no fix in time. */
  getApproximateLocation(): Promise<Coordinates | null>;
}
