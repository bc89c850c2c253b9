import { ar } from './messages/ar';
import { en } from './messages/en';

export type { AlertRule } from './domain/alert';
export { EMPTY_TASK_DRAFT, getTaskRoute, type TaskDraft } from './domain/task';
export * from './hooks/use-reminders-service';
export { createRemindersService, type RemindersService } from './services/reminders-service';
export { remindersStorage } from './services/reminders-storage';

export const remindersMessages = { en, ar };
