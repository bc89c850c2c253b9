export type FilePorts = object;
