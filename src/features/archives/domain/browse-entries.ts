import { sortByName } from '../../../lib/files/index.ts';
import type { ArchiveEntry } from './archive-listing.ts';

/** A row of the viewer: a file, or a directory with everything below it. */
export interface BrowserItem {
  /** Unique within one directory, where an archive can repeat a name. */
  key: string;
  name: string;
  kind: ArchiveEntry['kind'];
  entries: ArchiveEntry[];
}

/**
 * Lists the children of the directory that `directoryNames` leads to, directories first. An archive
 * need not have entries for its directories.
 */
export function listBrowserItems(entries: ArchiveEntry[], directoryNames: string[]): BrowserItem[] {
  const prefix = directoryNames.map((name) => `${name}/`).join('');
  const itemByKey = new Map<string, BrowserItem>();
  for (const entry of entries) {
    if (entry.path.startsWith(prefix)) {
      const [name = '', childName] = entry.path.slice(prefix.length).split('/', 2);
      const kind = childName === undefined ? entry.kind : 'directory';
      const key = kind === 'directory' ? `${name}/` : String(entry.index);
      const item = itemByKey.get(key) ?? { key, name, kind, entries: [] };
      item.entries.push(entry);
      itemByKey.set(key, item);
    }
  }
  const items = sortByName([...itemByKey.values()]);
  const directories = items.filter(({ kind }) => kind === 'directory');
  return directories.concat(items.filter(({ kind }) => kind !== 'directory'));
}

/** Returns the entries of `items` in archive order. */
export function collectEntries(items: BrowserItem[]): ArchiveEntry[] {
  return items
    .flatMap(({ entries }) => entries)
    .sort((first, second) => first.index - second.index);
}
