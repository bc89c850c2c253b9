import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-installed-apps-service';
export { createInstalledAppsService } from './services/installed-apps-service';

export const installedAppsMessages = { en, ar };
