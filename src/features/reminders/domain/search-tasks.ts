import { createSearchMatcher, normalizeSearchText } from '../../../lib/text/index.ts';
import type { Category } from './category.ts';
import type { TaskListItem } from './task-list.ts';
import type { Task } from './task.ts';

const searchTexts = new WeakMap<Task, string>();

function getSearchText(task: Task): string {
  const text = searchTexts.get(task) ?? normalizeSearchText(`${task.title} ${task.notes}`);
  searchTexts.set(task, text);
  return text;
}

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
