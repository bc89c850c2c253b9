import type { CorePorts } from './core-ports';
import type { DeliveryPorts } from './delivery-ports';
import type { ViewPorts } from './view-ports';

export type ServicePorts = CorePorts & DeliveryPorts;

/** Everything that an entry point hands to `registerApp`. */
export type AppPorts = ServicePorts & ViewPorts;
