import { sortByName } from '../../../lib/files/index.ts';
import type { InstalledApp } from '../../../lib/packages/installed-app.ts';
import { createSearchMatcher, normalizeSearchText } from '../../../lib/text/index.ts';

export const SORT_ORDERS = ['name', 'size', 'updated'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface ListedApp extends InstalledApp {
  /** The sum of all APK files. */
  sizeBytes: number;
  /** The normalized name and package name. */
  searchText: string;
}

export function getTotalSizeBytes({ apkFiles }: InstalledApp): number {
  return apkFiles.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}

/** Returns `apps` sorted by name, with the text for searching them. */
export function indexApps(apps: readonly InstalledApp[]): ListedApp[] {
  return sortByName(apps).map((app) => ({
    ...app,
    sizeBytes: getTotalSizeBytes(app),
    searchText: `${normalizeSearchText(app.name)}\n${app.packageName.toLowerCase()}`,
  }));
}

/** `apps` must be sorted by name, which remains the order of ties. */
export function sortApps(apps: readonly ListedApp[], order: SortOrder): readonly ListedApp[] {
  switch (order) {
    case 'name':
      return apps;
    case 'size':
      return [...apps].sort((first, second) => second.sizeBytes - first.sizeBytes);
    case 'updated':
      return [...apps].sort((first, second) => second.updatedAtMs - first.updatedAtMs);
  }
}

export function searchApps(apps: readonly ListedApp[], query: string): ListedApp[] {
  const matchesQuery = createSearchMatcher(query);
  return apps.filter(({ searchText }) => matchesQuery(searchText));
}

export function splitByOrigin(apps: readonly ListedApp[]) {
  return {
    user: apps.filter(({ isSystem }) => !isSystem),
    system: apps.filter(({ isSystem }) => isSystem),
  };
}
