import { readdirSync } from 'node:fs';

import * as fc from 'fast-check';

import { loadSampleData } from '../../../../dev/sample-data/load-sample-data';
import { createBackupText, restoreBackupFile } from '../../../../test/builders/backup';
import { createTestApp } from '../../../../test/builders/create-test-app';
import { STORAGE_DEFINITIONS } from '../../../bootstrap/storage-definitions';

const DEVICE_ONLY_NAMES = [
  'confirmedPrayerZone',
  'fileListingOptions',
  'lastBackup',
  'metalPrice',
  'pause',
  'rateCache',
  'scheduleStates',
  'testReminder',
];
const FREE_TEXT_FIELDS = ['title', 'name', 'notes', 'plate', 'content'];

function listDeclaredNames() {
  return readdirSync('src/features').flatMap((feature) =>
    Object.entries(require(`../../${feature}`))
      .filter(([exportName]) => exportName.endsWith('Storage'))
      .flatMap(([, definitions]) => definitions.map(({ name }) => name)),
  );
}

async function createSampleDataset() {
  const app = createTestApp();
  app.services.preferences.updatePreferences({ theme: 'dark' });
  const { selection } = app.services.currency;
  selection.setValue(selection.getValue());
  await loadSampleData({ ...app, size: 'sample' });
  await app.services.scheduling.reconcile();
  return app.services.database.exportDataset();
}

/** Keeps a random part of each collection that nothing references, with random free text. */
function createDatasetArbitrary(sampleDataset, definitions) {
  const referencedNames = definitions.flatMap(({ foreignKeys = [] }) =>
    foreignKeys.map((key) => key.collectionName),
  );
  const text = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...'"\\\n<é٣ع🌙\u2028'),
      fc.string({ unit: 'grapheme', maxLength: 1 }),
    ),
    maxLength: 6,
  });
  const varyRow = (row, suffix) =>
    Object.fromEntries(
      Object.entries(row).map(([field, value]) => [
        field,
        FREE_TEXT_FIELDS.includes(field) ? `x${suffix}x` : value,
      ]),
    );

  return fc.record(
    Object.fromEntries(
      definitions.map(({ name }) => {
        const rows = sampleDataset[name].slice(-30);
        const keptRows = referencedNames.includes(name)
          ? fc.constant(sampleDataset[name])
          : fc.subarray(rows, { minLength: 1 });
        return [
          name,
          fc.tuple(keptRows, text).map(([kept, suffix]) => kept.map((row) => varyRow(row, suffix))),
        ];
      }),
    ),
  );
}

describe('the backup file', () => {
  it('holds every collection that a feature declares, except those of the device', async () => {
    const { data } = JSON.parse(await createBackupText(createTestApp()));

    expect([...Object.keys(data), ...DEVICE_ONLY_NAMES].sort()).toEqual(listDeclaredNames().sort());
  });

  it('lists each collection after those that it references', () => {
    const names = STORAGE_DEFINITIONS.map(({ name }) => name);

    const misplacedDefinitions = STORAGE_DEFINITIONS.filter(({ foreignKeys = [] }, index) =>
      foreignKeys.some(({ collectionName }) => !names.slice(0, index).includes(collectionName)),
    );

    expect(misplacedDefinitions).toEqual([]);
  });

  it('restores generated rows of every collection unchanged', async () => {
    const sampleDataset = await createSampleDataset();
    expect(Object.keys(sampleDataset).filter((name) => sampleDataset[name].length === 0)).toEqual(
      [],
    );
    const datasets = createDatasetArbitrary(
      sampleDataset,
      createTestApp().services.database.backedUpDefinitions,
    );

    await fc.assert(
      fc.asyncProperty(datasets, async (dataset) => {
        const source = createTestApp();
        await source.services.database.replaceDataset(dataset);
        const target = createTestApp();

        await restoreBackupFile(target, await createBackupText(source));

        expect(target.services.database.exportDataset()).toEqual({ ...dataset });
      }),
      { seed: 1448, numRuns: 20 },
    );
  });
});
