export type ArchivePorts = object;
