import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-widget-service';
export { createWidgetService, widgetStorage } from './services/widget-service';

export const widgetMessages = { en, ar };
