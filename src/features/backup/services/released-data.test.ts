// The app wrote both fixtures at schema version 1. Never edit them: add a migration instead.
import { readFileSync } from 'node:fs';

import { createFakePorts } from '../../../../dev/fakes/create-fake-ports';
import { restoreBackupFile } from '../../../../test/builders/backup';
import { createTestApp } from '../../../../test/builders/create-test-app';
import { createServices } from '../../../bootstrap/create-services';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const STORED_VALUES = JSON.parse(readFileSync('test/fixtures/stored-data-v1.json', 'utf8'));
const EXPECTED_DATASET = JSON.parse(BACKUP_TEXT).data;

describe('a backup of schema version 1', () => {
  it('has rows in every collection', () => {
    const emptyNames = Object.keys(EXPECTED_DATASET).filter(
      (name) => EXPECTED_DATASET[name].length === 0,
    );

    expect(emptyNames).toEqual([]);
  });

  it('restores every row', async () => {
    const app = createTestApp();

    await restoreBackupFile(app, BACKUP_TEXT);

    expect(app.services.database.exportDataset()).toEqual(EXPECTED_DATASET);
  });

  it('schedules its reminders, car, water and habit', async () => {
    const app = createTestApp();

    await restoreBackupFile(app, BACKUP_TEXT);

    expect(
      app.ports.notificationScheduler.getPending().map(({ content }) => content.title),
    ).toEqual(
      expect.arrayContaining([
        'Renew passport',
        'حان تغيير الزيت',
        'حان وقت شرب الماء',
        'قراءة القرآن',
      ]),
    );
  });
});

describe('stored data of schema version 1', () => {
  it('opens with every row', () => {
    const ports = createFakePorts();
    for (const [key, value] of Object.entries(STORED_VALUES)) {
      ports.keyValueStore.setString(key, value);
    }

    const { database } = createServices(ports);

    expect(database.exportDataset()).toEqual(EXPECTED_DATASET);
  });
});
