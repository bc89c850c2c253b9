export type DevicePorts = object;
