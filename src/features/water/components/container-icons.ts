import Coffee from 'lucide-react-native/icons/coffee';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Milk from 'lucide-react-native/icons/milk';

import type { IconComponent } from '../../../ui';
import type { QuickAddContainer } from '../domain/water';

export const CONTAINER_ICONS: Record<QuickAddContainer, IconComponent> = {
  cup: Coffee,
  glass: GlassWater,
  bottle: Milk,
};
