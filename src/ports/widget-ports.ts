export type WidgetPorts = object;
