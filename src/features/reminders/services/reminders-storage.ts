import type { CollectionDefinition } from '../../../storage';
import { alertSchema, type Alert } from '../domain/alert';
import { categorySchema, type Category } from '../domain/category';
import { taskSchema, type Task } from '../domain/task';

export const categoriesDefinition: CollectionDefinition<Category> = {
  kind: 'collection',
  name: 'categories',
  schema: categorySchema,
  isBackedUp: true,
};

export const tasksDefinition: CollectionDefinition<Task> = {
  kind: 'collection',
  name: 'tasks',
  schema: taskSchema,
  foreignKeys: [{ field: 'categoryId', collectionName: categoriesDefinition.name }],
  isBackedUp: true,
};

export const alertsDefinition: CollectionDefinition<Alert> = {
  kind: 'collection',
  name: 'alerts',
  schema: alertSchema,
  foreignKeys: [{ field: 'taskId', collectionName: tasksDefinition.name }],
  isBackedUp: true,
};

export const remindersStorage = [categoriesDefinition, tasksDefinition, alertsDefinition];
