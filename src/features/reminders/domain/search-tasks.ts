import { memoizeByIdentity } from '../../../lib/cache/memoize-by-identity.ts';
import { createSearchMatcher, normalizeSearchText } from '../../../lib/text/index.ts';
import type { Category } from './category.ts';
import type { TaskListItem } from './task-list.ts';
import type { Task } from './task.ts';

const getSearchText = memoizeByIdentity((task: Task) =>
  normalizeSearchText(`${task.title} ${task.notes}`),
);

/** Matches the title, the notes and the name of the category. */
export function searchTaskItems(
  items: readonly TaskListItem[],
  categories: readonly Category[],
  query: string,
): TaskListItem[] {
  const matchesQuery = createSearchMatcher(query);
  const categoryNames = new Map(categories.map(({ id, name }) => [id, normalizeSearchText(name)]));
  return items.filter(({ task }) =>
    matchesQuery(`${getSearchText(task)} ${categoryNames.get(task.categoryId) ?? ''}`),
  );
}
