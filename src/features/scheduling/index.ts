import { ar } from './messages/ar';
import { en } from './messages/en';

export { getPlanStartMs } from './domain/candidate-queue';
export {
  createOccurrenceKey,
  getSnoozeUntilMs,
  parseOccurrenceKey,
  type OccurrenceReference,
} from './domain/occurrence';
export type * from './domain/schedule';
export * from './hooks/use-scheduling-service';
export { DIAGNOSTICS_ROUTE } from './services/notification-texts';
export { createSchedulingService, type SchedulingService } from './services/scheduling-service';
export { schedulingStorage } from './services/scheduling-storage';
export { TEST_REMINDER_DELAY_SECONDS } from './services/test-reminder';

export const schedulingMessages = { en, ar };
