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

/** Returns the visible entries: directories first, then in `sortOrder`, then by name. */
export function arrangeEntries(
  entries: readonly FileEntry[],
  { sortOrder, showsHiddenEntries }: ListingOptions,
): FileEntry[] {
  const getRank = GET_RANK_BY_ORDER[sortOrder];
  return entries
    .filter(({ name }) => showsHiddenEntries || !isHiddenName(name))
    .map((entry) => ({
      entry,
      kindRank: entry.kind === 'directory' ? 0 : 1,
      rank: getRank(entry),
      nameKey: getNameSortKey(entry.name),
    }))
    .sort(
      (first, second) =>
        first.kindRank - second.kindRank ||
        first.rank - second.rank ||
        (first.nameKey < second.nameKey ? -1 : 1),
    )
    .map(({ entry }) => entry);
}
