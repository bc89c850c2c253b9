import { useLocalizer, useRevision } from '../../../ui/hooks';
import type { Category } from '../domain/category';
import { useRemindersService } from './use-reminders-service';

/** Returns the categories in order, with built-in names translated. */
export function useCategories(): Category[] {
  const { categories, listCategories, getCategoryName } = useRemindersService();
  useRevision(categories);
  useLocalizer();
  return listCategories().map((category) => ({ ...category, name: getCategoryName(category) }));
}
