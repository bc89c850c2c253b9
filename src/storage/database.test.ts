import { createFakeCorePorts } from '../../dev/fakes/create-fake-core-ports';
import { MS_PER_DAY } from '../lib/calendar';
import { NewerSchemaError, openDatabase } from './index';

const parents = { kind: 'collection', name: 'parents', isBackedUp: true };
const foreignKeys = [{ field: 'parentId', collectionName: 'parents' }];
const children = { kind: 'collection', name: 'children', isBackedUp: true, foreignKeys };
const events = { kind: 'log', name: 'events', isBackedUp: true, foreignKeys };
const deviceState = { kind: 'document', name: 'deviceState', isBackedUp: false };
const DATE = '2027-01-10';

function openTestDatabase(ports, migrations = []) {
  const database = openDatabase({
    ...ports,
    definitions: [parents, children, events, deviceState],
    migrations,
  });
  return {
    ...database,
    parents: database.getCollection(parents),
    children: database.getCollection(children),
    events: database.getLog(events),
    deviceState: database.getOptionalDocument(deviceState),
  };
}

function createSeededDatabase() {
  const ports = createFakeCorePorts({});
  const database = openTestDatabase(ports);
  database.parents.putRecord({ id: 'a' });
  database.parents.putRecord({ id: 'b' });
  database.children.putRecord({ id: 'a1', parentId: 'a' });
  database.events.setEntries(DATE, [
    { date: DATE, parentId: 'b' },
    { date: DATE, parentId: 'a' },
  ]);
  return { ports, store: ports.keyValueStore, database };
}

function readState(database) {
  return {
    parents: database.parents.listRecords(),
    children: database.children.listRecords(),
    events: database.events.getEntries(DATE),
  };
}

const SEEDED_STATE = {
  parents: [{ id: 'a' }, { id: 'b' }],
  children: [{ id: 'a1', parentId: 'a' }],
  events: [
    { date: DATE, parentId: 'b' },
    { date: DATE, parentId: 'a' },
  ],
};
const STATE_WITHOUT_A = {
  parents: [{ id: 'b' }],
  children: [],
  events: [{ date: DATE, parentId: 'b' }],
};
const REPLACEMENT = {
  parents: [{ id: 'c' }],
  children: [{ id: 'c1', parentId: 'c' }],
  events: [{ date: DATE, parentId: 'c' }],
};

/** Runs `change` once per write, stopping at that write, and returns each state after a restart. */
async function listStatesAfterInterruptions(change, migrations = []) {
  const states = [];
  for (let isComplete = false; !isComplete;) {
    const { ports, store, database } = createSeededDatabase();
    store.maxWriteCount = store.writeCount + states.length;
    isComplete = await Promise.resolve()
      .then(() => change(database, ports))
      .then(
        () => true,
        () => false,
      );
    store.maxWriteCount = Infinity;
    states.push(readState(openTestDatabase(ports, migrations)));
  }
  return states;
}

const listDistinct = (states) =>
  [...new Set(states.map((state) => JSON.stringify(state)))].map((text) => JSON.parse(text));

describe('records', () => {
  it('survive a restart', () => {
    const { ports } = createSeededDatabase();

    expect(readState(openTestDatabase(ports))).toEqual(SEEDED_STATE);
  });

  it('are readable on a start with a full disk', () => {
    const { ports, store } = createSeededDatabase();
    store.maxWriteCount = 0;

    expect(readState(openTestDatabase(ports))).toEqual(SEEDED_STATE);
  });

  it('take one key write each', () => {
    const { store, database } = createSeededDatabase();
    store.writeCount = 0;

    database.parents.putRecord({ id: 'c' });

    expect(store.writeCount).toBe(1);
  });

  it('are deleted with the rows that reference them', () => {
    const { database } = createSeededDatabase();

    database.parents.deleteRecord('a');

    expect(readState(database)).toEqual(STATE_WITHOUT_A);
  });

  it('return with those rows on restoreRows', () => {
    const { database } = createSeededDatabase();

    database.restoreRows(database.parents.deleteRecord('a'));

    expect(readState(database)).toEqual(SEEDED_STATE);
  });
});

describe('runTransaction', () => {
  it('leaves the old or the new state when interrupted at any write', async () => {
    const states = await listStatesAfterInterruptions((database) =>
      database.parents.deleteRecord('a'),
    );

    expect(listDistinct(states)).toEqual([SEEDED_STATE, STATE_WITHOUT_A]);
  });

  it('discards its writes when the callback throws', () => {
    const { database } = createSeededDatabase();

    const deleteThenThrow = () => {
      database.parents.deleteRecord('a');
      throw new Error('callback failed');
    };

    expect(() => database.runTransaction(deleteThenThrow)).toThrow('callback failed');
    expect(readState(database)).toEqual(SEEDED_STATE);
  });

  it('notifies a subscriber once, after the commit', () => {
    const { database } = createSeededDatabase();
    const observedCounts = [];
    database.parents.subscribe(() => observedCounts.push(database.parents.listRecords().length));

    database.runTransaction(() => ['c', 'd'].forEach((id) => database.parents.putRecord({ id })));

    expect(observedCounts).toEqual([4]);
  });

  it('notifies a subscriber of several changed collections once', () => {
    const { database } = createSeededDatabase();
    const listener = jest.fn();
    database.parents.subscribe(listener);
    database.children.subscribe(listener);

    database.parents.deleteRecord('a');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('shows the whole new state in the same process when a write fails after the journal', () => {
    const { store, database } = createSeededDatabase();
    store.maxWriteCount = store.writeCount + 2;

    database.parents.deleteRecord('a');

    expect(readState(database)).toEqual(STATE_WITHOUT_A);
  });

  it('finishes a journaled commit before the next one', () => {
    const { ports, store, database } = createSeededDatabase();
    store.maxWriteCount = store.writeCount + 2;
    database.parents.deleteRecord('a');
    store.maxWriteCount = Infinity;

    database.runTransaction(() => ['c', 'd'].forEach((id) => database.parents.putRecord({ id })));

    expect(readState(openTestDatabase(ports))).toEqual({
      ...STATE_WITHOUT_A,
      parents: [{ id: 'b' }, { id: 'c' }, { id: 'd' }],
    });
  });
});

describe('an unreadable value', () => {
  function openWithCorruptKey(keySuffix) {
    const { ports, store } = createSeededDatabase();
    store.setString(
      store.listKeys().find((key) => key.endsWith(keySuffix)),
      '{"id":',
    );
    return { store, database: openTestDatabase(ports) };
  }

  it('does not hide the other records', () => {
    expect(openWithCorruptKey('parents/a').database.parents.listRecords()).toEqual([{ id: 'b' }]);
  });

  it('is kept when its key is written again', () => {
    const { store, database } = openWithCorruptKey('parents/a');

    database.parents.putRecord({ id: 'a' });

    expect(store.listKeys().map(store.getString)).toContain('{"id":');
  });

  it('is reported', async () => {
    const { database } = openWithCorruptKey('parents/a');

    await database.parents.listRecords();

    expect(database.quarantinedCount.getValue()).toBe(1);
  });

  it('in the generation pointer loses no data', () => {
    expect(readState(openWithCorruptKey('generation').database)).toEqual(SEEDED_STATE);
  });
});

describe('migrations', () => {
  const addSuffix = (dataset) => ({
    ...dataset,
    parents: dataset.parents.map((row) => ({ ...row, label: `${row.label ?? ''}x` })),
  });
  const MIGRATED_STATE = {
    ...SEEDED_STATE,
    parents: [
      { id: 'a', label: 'x' },
      { id: 'b', label: 'x' },
    ],
  };

  it('apply exactly once, wherever the first attempt was interrupted', async () => {
    const states = await listStatesAfterInterruptions(
      (_database, ports) => openTestDatabase(ports, [addSuffix]),
      [addSuffix],
    );

    expect(listDistinct(states)).toEqual([MIGRATED_STATE]);
  });

  it('refuse data from a later release', () => {
    const { ports } = createSeededDatabase();
    openTestDatabase(ports, [addSuffix]);

    expect(() => openTestDatabase(ports)).toThrow(NewerSchemaError);
  });
});

describe('replaceDataset', () => {
  it('leaves all old or all new data when interrupted at any write', async () => {
    const states = await listStatesAfterInterruptions((database) =>
      database.replaceDataset(REPLACEMENT),
    );

    expect(listDistinct(states)).toEqual([SEEDED_STATE, REPLACEMENT]);
  });

  it('leaves none of its keys after a failed write', async () => {
    const { store, database } = createSeededDatabase();
    const originalKeys = store.listKeys();
    const { setString } = store;
    store.setString = (key, value) => {
      if (key.includes('/events/')) {
        throw new Error('disk is full');
      }
      setString(key, value);
    };

    await expect(database.replaceDataset(REPLACEMENT)).rejects.toThrow('disk is full');

    expect(store.listKeys()).toEqual(originalKeys);
  });

  it('deletes the data that an earlier replacement kept for undo', async () => {
    const { store, database } = createSeededDatabase();
    await database.replaceDataset(REPLACEMENT);

    await database.replaceDataset(REPLACEMENT);

    expect(store.listKeys().filter((key) => key.endsWith('parents/a'))).toEqual([]);
  });

  it('keeps data that is not backed up', async () => {
    const { database } = createSeededDatabase();
    database.deviceState.setValue({ count: 3 });

    await database.replaceDataset(REPLACEMENT);

    expect(database.deviceState.getValue()).toEqual({ count: 3 });
  });

  it('can be undone after a restart', async () => {
    const { ports, database } = createSeededDatabase();
    await database.replaceDataset(REPLACEMENT);
    const restartedDatabase = openTestDatabase(ports);

    restartedDatabase.undoReplacement();

    expect(readState(restartedDatabase)).toEqual(SEEDED_STATE);
  });

  it('deletes the replaced data at the first start after 7 days', async () => {
    const { ports, store, database } = createSeededDatabase();
    await database.replaceDataset(REPLACEMENT);
    ports.clock.advanceTime(7 * MS_PER_DAY + 1);

    openTestDatabase(ports);

    expect(store.listKeys().filter((key) => key.endsWith('parents/a'))).toEqual([]);
  });
});
