import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-habits-service';
export { createHabitsService, habitsStorage } from './services/habits-service';

export const habitsMessages = { en, ar };
