export type TonePorts = object;
