import { ar } from './messages/ar';
import { en } from './messages/en';

export { EMPTY_HABIT_DRAFT, HABITS_ROUTE, type HabitDraft } from './domain/habit';
export * from './hooks/use-habits-service';
export { createHabitsService } from './services/habits-service';
export { habitsStorage } from './services/habits-storage';

export const habitsMessages = { en, ar };
