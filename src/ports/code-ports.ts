export type CodePorts = object;
