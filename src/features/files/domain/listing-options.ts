import { boolean, object, string, type ObjectSchema } from 'yup';

import type { FileEntry } from '../../../ports/file-system.ts';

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

const GET_RANK_BY_ORDER: Record<SortOrder, (entry: FileEntry) => number> = {
  name: () => 0,
  newest: (entry) => -entry.modifiedAtMs,
  oldest: (entry) => entry.modifiedAtMs,
  largest: (entry) => -entry.sizeBytes,
};

export function isHiddenName(name: string): boolean {
  return name.startsWith('.');
}

/** Sorts `a2` before `a10`. `Intl.Collator` does too, but with a native call per comparison. */
function getNameSortKey(name: string): string {
  return name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));
}

function sortByName(entries: FileEntry[]): FileEntry[] {
  if (entries.length < 2) {
    return entries;
  }
  return entries
    .map((entry) => ({ entry, nameKey: getNameSortKey(entry.name) }))
    .sort((first, second) => (first.nameKey < second.nameKey ? -1 : 1))
    .map(({ entry }) => entry);
}

/** A typed array sorts natively, so only entries of equal rank need a JavaScript comparator. */
function sortEntries(entries: FileEntry[], sortOrder: SortOrder): FileEntry[] {
  const entriesByRank = new Map<number, FileEntry[]>();
  for (const entry of entries) {
    const rank = GET_RANK_BY_ORDER[sortOrder](entry);
    const rankEntries = entriesByRank.get(rank) ?? [];
    entriesByRank.set(rank, rankEntries);
    rankEntries.push(entry);
  }
  const ranks = [...Float64Array.from(entriesByRank.keys()).sort()];
  return ranks.flatMap((rank) => sortByName(entriesByRank.get(rank) ?? []));
}

/** Returns the visible entries: directories first, then in `sortOrder`, then by name. */
export function arrangeEntries(
  entries: readonly FileEntry[],
  { sortOrder, showsHiddenEntries }: ListingOptions,
): FileEntry[] {
  const visibleEntries = entries.filter(({ name }) => showsHiddenEntries || !isHiddenName(name));
  const directories = visibleEntries.filter(({ kind }) => kind === 'directory');
  const files = visibleEntries.filter(({ kind }) => kind !== 'directory');
  return sortEntries(directories, sortOrder).concat(sortEntries(files, sortOrder));
}
