import { boolean, object, string, type ObjectSchema } from 'yup';

import { sortByName } from '../../../lib/files/index.ts';
import type { FileEntry } from '../../../ports/file-system.ts';
import { sortByRank } from './sort-by-rank.ts';

export const SORT_ORDERS = ['name', 'newest', 'oldest', 'largest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface ListingOptions {
  sortOrder: SortOrder;
  showsHiddenEntries: boolean;
}

export const DEFAULT_LISTING_OPTIONS: ListingOptions = {
  sortOrder: 'newest',
  showsHiddenEntries: false,
};

export const listingOptionsSchema: ObjectSchema<ListingOptions> = object({
  sortOrder: string().oneOf(SORT_ORDERS).required(),
  showsHiddenEntries: boolean().required(),
});

const SORT_BY_ORDER: Record<SortOrder, (entries: FileEntry[]) => FileEntry[]> = {
  name: sortByName,
  newest: (entries) => sortByRank(entries, (entry) => -entry.modifiedAtMs),
  oldest: (entries) => sortByRank(entries, (entry) => entry.modifiedAtMs),
  largest: (entries) => sortByRank(entries, (entry) => -entry.sizeBytes),
};

export function isHiddenName(name: string): boolean {
  return name.startsWith('.');
}

/** Returns the visible entries: directories first, then in `sortOrder`, then by name. */
export function arrangeEntries(
  entries: readonly FileEntry[],
  { sortOrder, showsHiddenEntries }: ListingOptions,
): FileEntry[] {
  const visibleEntries = entries.filter(({ name }) => showsHiddenEntries || !isHiddenName(name));
  const directories = visibleEntries.filter(({ kind }) => kind === 'directory');
  const files = visibleEntries.filter(({ kind }) => kind !== 'directory');
  const sortEntries = SORT_BY_ORDER[sortOrder];
  return sortEntries(directories).concat(sortEntries(files));
}
