export type RatePorts = object;
