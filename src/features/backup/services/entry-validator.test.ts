import { readFileSync } from 'node:fs';

import { STORAGE_DEFINITIONS } from '../../../bootstrap/storage-definitions';
import { createEntryValidator } from './entry-validator';

const SAMPLE_DATASET = JSON.parse(readFileSync('test/fixtures/backup-v1.json', 'utf8')).data;
const LOG_DEFINITIONS = STORAGE_DEFINITIONS.filter(({ kind }) => kind === 'log');
const ARBITRARY_VALUES = [
  undefined,
  null,
  '',
  'x',
  '250',
  '2027-02-30',
  0,
  1.5,
  9999,
  true,
  [],
  {},
];

/** Gives each field in turn an arbitrary value, or the value of another field. */
function listVariants(entry) {
  const values = [...ARBITRARY_VALUES, ...Object.values(entry)];
  return Object.keys(entry).flatMap((field) =>
    values.map((value) => ({ ...entry, [field]: value })),
  );
}

describe.each(LOG_DEFINITIONS)('the entry validator of $name', ({ name, schema }) => {
  it('accepts exactly the entries that the schema accepts, also when they repeat', () => {
    const variants = [...SAMPLE_DATASET[name].flatMap(listVariants), null, [], 'x', 1];
    const isValidEntry = createEntryValidator(schema);

    const misjudgedEntries = [...variants, ...variants].filter(
      (entry) => isValidEntry(entry) !== schema.isValidSync(entry, { strict: true }),
    );

    expect(misjudgedEntries).toEqual([]);
  });

  it('has a schema without a rule across fields', () => {
    const referencedFields = Object.values(schema.fields).flatMap(({ deps }) => deps);

    expect([...schema.describe().tests, ...referencedFields]).toEqual([]);
  });
});
