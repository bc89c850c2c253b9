import { useSyncExternalStore } from 'react';

import type { ObservableValue } from '../../lib/events';
import type { Collection, StorageAccessor, StoredRecord } from '../../storage';

export function useObservableValue<Value>(observable: ObservableValue<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

export function useRecords<Row extends StoredRecord>(collection: Collection<Row>): readonly Row[] {
  return useSyncExternalStore(collection.subscribe, collection.listRecords);
}

export function useRecord<Row extends StoredRecord>(
  collection: Collection<Row>,
  id: string,
): Row | undefined {
  return useSyncExternalStore(collection.subscribe, () => collection.getRecord(id));
}

/** Re-renders after each change, for components that then read through a service. */
export function useRevision(accessor: StorageAccessor): number {
  return useSyncExternalStore(accessor.subscribe, accessor.getRevision);
}
