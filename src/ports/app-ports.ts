import type { CorePorts } from './core-ports';
import type { DeliveryPorts } from './delivery-ports';
import type { TonePorts } from './tone-ports';
import type { WidgetPorts } from './widget-ports';
import type { RatePorts } from './rate-ports';
import type { CodePorts } from './code-ports';
import type { FilePorts } from './file-ports';
import type { ArchivePorts } from './archive-ports';
import type { DevicePorts } from './device-ports';
import type { ViewPorts } from './view-ports';

export type ServicePorts = CorePorts &
  DeliveryPorts &
  TonePorts &
  WidgetPorts &
  RatePorts &
  CodePorts &
  FilePorts &
  ArchivePorts &
  DevicePorts;

/** Everything that an entry point hands to `registerApp`. */
export type AppPorts = ServicePorts & ViewPorts;
