import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { DeviceInfoService } from '../services/device-info-service';

export const DeviceInfoContext = createContext<DeviceInfoService | null>(null);

export function useDeviceInfoService(): DeviceInfoService {
  return useRequiredContext(DeviceInfoContext, 'DeviceInfoContext');
}
