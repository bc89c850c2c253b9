import { ar } from './messages/ar';
import { en } from './messages/en';

export { createWidgetService } from './services/widget-service';

export const widgetMessages = { en, ar };
