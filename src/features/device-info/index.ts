import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-device-info-service';
export { createDeviceInfoService } from './services/device-info-service';

export const deviceInfoMessages = { en, ar };
