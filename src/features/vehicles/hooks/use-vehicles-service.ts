import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { VehiclesService } from '../services/vehicles-service';

export const VehiclesContext = createContext<VehiclesService | null>(null);

export function useVehiclesService(): VehiclesService {
  return useRequiredContext(VehiclesContext, 'VehiclesContext');
}
