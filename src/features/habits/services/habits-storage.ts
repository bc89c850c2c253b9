import type { CollectionDefinition, LogDefinition } from '../../../storage';
import { checkInSchema, habitSchema, type CheckIn, type Habit } from '../domain/habit';

export const habitsDefinition: CollectionDefinition<Habit> = {
  kind: 'collection',
  name: 'habits',
  schema: habitSchema,
  isBackedUp: true,
};

export const checkInsDefinition: LogDefinition<CheckIn> = {
  kind: 'log',
  name: 'checkIns',
  schema: checkInSchema,
  foreignKeys: [{ field: 'habitId', collectionName: habitsDefinition.name }],
  isBackedUp: true,
};

export const habitsStorage = [habitsDefinition, checkInsDefinition];
