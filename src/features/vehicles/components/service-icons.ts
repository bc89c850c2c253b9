import Cog from 'lucide-react-native/icons/cog';
import Droplets from 'lucide-react-native/icons/droplets';
import Wrench from 'lucide-react-native/icons/wrench';

import type { IconComponent } from '../../../ui';
import type { ServiceType } from '../domain/service-record';

export const SERVICE_ICONS: Record<ServiceType, IconComponent> = {
  oil: Droplets,
  service: Wrench,
  other: Cog,
};
