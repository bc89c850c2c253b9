import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './domain/prayer-rule';
export { PRAYERS, type Prayer, type PrayerCalendar } from './domain/prayer-times';
export * from './hooks/use-prayer-service';
export { createPrayerService, prayerStorage, type PrayerService } from './services/prayer-service';

export const prayerMessages = { en, ar };
