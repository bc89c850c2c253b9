import { createBackupText, restoreBackupFile } from '../../../../test/builders/backup';
import {
  advanceClockTo,
  createTestApp,
  listDeliveryTimes,
  pressNotification,
} from '../../../../test/builders/create-test-app';
import { addTask, buildTimeRule } from '../../../../test/builders/reminders';
import { createServices } from '../../../bootstrap/create-services';
import { MS_PER_DAY } from '../../../lib/calendar';

const listTitles = ({ services }) =>
  services.reminders.tasks
    .listRecords()
    .map(({ title }) => title)
    .sort();

function createAppWithTasks(...titles) {
  const app = createTestApp();
  titles.forEach((title) =>
    addTask(app, { title, rules: [buildTimeRule('once', '2027-02-01T09:00')] }),
  );
  return app;
}

function editBackup(text, applyEdit) {
  const backup = JSON.parse(text);
  applyEdit(backup);
  return JSON.stringify(backup);
}

describe('restore', () => {
  it('leaves one notification per task after restoring twice', async () => {
    const app = createAppWithTasks('A', 'B', 'C');
    const text = await createBackupText(app);
    addTask(app, { title: 'Added later', rules: [buildTimeRule('once', '2027-02-02T09:00')] });

    await restoreBackupFile(app, text);
    await restoreBackupFile(app, text);

    expect(listTitles(app)).toEqual(['A', 'B', 'C']);
    expect(
      app.ports.notificationScheduler
        .getPending()
        .map(({ content }) => content.title)
        .sort(),
    ).toEqual(['A', 'B', 'C']);
  });

  it('schedules on an empty install, ignoring stored notification ids', async () => {
    const source = createTestApp();
    addTask(source, { rules: [buildTimeRule('daily', '2027-01-10T09:00')] });
    const text = editBackup(await createBackupText(source), ({ data }) =>
      Object.assign(data.alerts[0], {
        notificationIds: ['stale'],
        nextFireAt: '2030-01-01T00:00:00Z',
      }),
    );
    const app = createTestApp({ now: '2027-03-01T08:00+03:00' });

    await restoreBackupFile(app, text);
    await advanceClockTo(app, '2027-03-01T12:00+03:00');

    expect(listDeliveryTimes(app)).toEqual([new Date('2027-03-01T09:00+03:00')]);
  });

  it('brings back deleted tasks', async () => {
    const app = createAppWithTasks('A', 'B', 'C');
    const text = await createBackupText(app);
    app.services.reminders.tasks
      .listRecords()
      .forEach(({ id }) => app.services.reminders.deleteTask(id));

    await restoreBackupFile(app, text);

    expect(listTitles(app)).toEqual(['A', 'B', 'C']);
  });

  it('shows nothing from before the restore as overdue', async () => {
    const app = createAppWithTasks('A');
    const text = await createBackupText(app);
    await advanceClockTo(app, '2027-02-03T09:00+03:00');

    await restoreBackupFile(app, text);

    const [item] = app.services.reminders.listTaskItems({
      nowMs: app.ports.clock.getNowMs(),
      timeZone: 'Asia/Qatar',
    });
    expect(item.occurrence).toBeNull();
  });

  it('leaves all old or all new data when interrupted at any write', async () => {
    const text = await createBackupText(createAppWithTasks('New 1', 'New 2'));
    const outcomes = new Set();

    for (let writeCount = 0, isComplete = false; !isComplete; writeCount += 1) {
      const app = createAppWithTasks('Old 1', 'Old 2');
      const store = app.ports.keyValueStore;
      await app.services.scheduling.reconcile();
      store.maxWriteCount = store.writeCount + writeCount;
      await restoreBackupFile(app, text).catch(() => undefined);
      isComplete = store.writeCount < store.maxWriteCount;
      store.maxWriteCount = Infinity;
      const services = createServices(app.ports);
      outcomes.add(
        `${listTitles({ services })}; ${services.reminders.alerts.listRecords().length} alerts`,
      );
    }

    expect([...outcomes]).toEqual(['Old 1,Old 2; 2 alerts', 'New 1,New 2; 2 alerts']);
  });

  it('can be undone', async () => {
    const app = createAppWithTasks('Old');
    await restoreBackupFile(app, await createBackupText(createAppWithTasks('New')));

    await app.services.backup.undoRestore();

    expect(
      app.ports.notificationScheduler.getPending().map(({ content }) => content.title),
    ).toEqual(['Old']);
  });

  it('returns a pending snooze when it is undone', async () => {
    const app = createAppWithTasks('Old');
    await advanceClockTo(app, '2027-02-01T09:00+03:00');
    await pressNotification(app, 'snooze');
    await restoreBackupFile(app, await createBackupText(createAppWithTasks('New')));

    await app.services.backup.undoRestore();
    await advanceClockTo(app, '2027-02-01T09:15+03:00');

    expect(listDeliveryTimes(app)).toEqual([
      new Date('2027-02-01T09:00+03:00'),
      new Date('2027-02-01T09:10+03:00'),
    ]);
  });

  it('cannot be undone after 7 days', async () => {
    const app = createAppWithTasks('Old');
    await restoreBackupFile(app, await createBackupText(app));

    app.ports.clock.advanceTime(7 * MS_PER_DAY + 1);

    expect(app.services.backup.getRestoredAtMs()).toBeNull();
  });
});

describe('checking a backup', () => {
  it('reports progress that rises to 1 across the collections', async () => {
    const app = createAppWithTasks('A', 'B');
    await createBackupText(app);
    const { backup } = app.services;
    const fractions = [];

    await backup.readBackup(await backup.pickBackupFile(), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    // The file has 5 categories, 2 tasks and 2 alerts.
    expect(fractions).toEqual(expect.arrayContaining([5 / 9, 7 / 9, 1]));
  });
});

describe('a re-saved backup', () => {
  const reverseKeys = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  it.each([
    ['a byte order mark', (text) => `\ufeff${text}`],
    [
      'indentation and CRLF',
      (text) => `${JSON.stringify(JSON.parse(text), null, 4)}\n`.replace(/\n/g, '\r\n'),
    ],
    ['another key order', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
    [
      'escaped Arabic',
      (text) =>
        text.replace(/[\u0600-\u06ff]/g, (letter) => `\\u0${letter.charCodeAt(0).toString(16)}`),
    ],
  ])('restores identically with %s', async (_variant, resave) => {
    const source = createAppWithTasks('دواء الوالدة');
    const app = createTestApp();

    await restoreBackupFile(app, resave(await createBackupText(source)));

    expect(app.services.database.exportDataset()).toEqual(source.services.database.exportDataset());
  });
});

describe('an invalid file', () => {
  const edit = (applyEdit) => (text) => editBackup(text, applyEdit);

  it.each([
    ['empty', () => ' \n', { cause: 'empty' }],
    ['truncated', (text) => text.slice(0, -20), { cause: 'incomplete' }],
    ['an image', () => new Uint8Array([0x89, 0x50, 0x4e, 0x47]), { cause: 'notUtf8' }],
    [
      'UTF-16',
      (text) => new Uint8Array(Buffer.from(`\ufeff${text}`, 'utf16le')),
      { cause: 'notUtf8' },
    ],
    ['holding a trailing comma', (text) => text.replace(/]}}$/, '],}}'), { cause: 'invalidJson' }],
    ['preceded by a comment', (text) => `// My backup\n${text}`, { cause: 'invalidJson' }],
    [
      'holding its version as text',
      edit((backup) => (backup.schemaVersion = '1')),
      { cause: 'invalidEnvelope', field: 'schemaVersion' },
    ],
    [
      'dated without an offset',
      edit((backup) => (backup.createdAt = '2027-01-10 12:20')),
      { cause: 'invalidEnvelope', field: 'createdAt' },
    ],
    [
      'missing its data',
      edit((backup) => delete backup.data),
      { cause: 'invalidEnvelope', field: 'data' },
    ],
    [
      'holding an object in place of a collection',
      edit(({ data }) => (data.tasks = {})),
      { cause: 'invalidEnvelope', field: 'tasks' },
    ],
    ['plain text', () => 'title,date', { cause: 'notBackup' }],
    ['other JSON', () => '{"name":"package"}', { cause: 'notBackup' }],
    [
      'from a newer version',
      edit((backup) => (backup.schemaVersion += 1)),
      { cause: 'newerVersion' },
    ],
    [
      'missing a collection',
      edit(({ data }) => delete data.tasks),
      { cause: 'missingCollection', collection: 'tasks' },
    ],
    [
      'holding an unknown collection',
      edit(({ data }) => (data.notes = [])),
      { cause: 'unknownCollection', collection: 'notes' },
    ],
    [
      'holding a null row',
      edit(({ data }) => data.alerts.push(null)),
      { cause: 'invalidRow', collection: 'alerts', rowNumber: 2 },
    ],
    [
      'holding a wrong type',
      edit(({ data }) => (data.tasks[0].enabled = 'true')),
      { cause: 'invalidField', collection: 'tasks', rowNumber: 1, field: 'enabled' },
    ],
    [
      'holding an impossible date',
      edit(({ data }) => (data.alerts[0].startAt = '2027-02-30T09:00')),
      { cause: 'invalidField', collection: 'alerts', rowNumber: 1, field: 'startAt' },
    ],
    [
      'holding an invalid log entry after a valid one',
      edit(({ data }) => {
        const entry = { id: 'a', date: '2027-01-10', at: '2027-01-10T08:00:00Z', ml: 250 };
        data.waterLogs.push(entry, { ...entry, id: 'b', ml: 2001 });
      }),
      { cause: 'invalidField', collection: 'waterLogs', rowNumber: 2, field: 'ml' },
    ],
    [
      'repeating an id',
      edit(({ data }) => data.tasks.push(data.tasks[0])),
      { cause: 'duplicateId', collection: 'tasks', rowNumber: 2 },
    ],
    [
      'referencing a missing task',
      edit(({ data }) => data.tasks.pop()),
      { cause: 'danglingReference', collection: 'alerts', rowNumber: 1, field: 'taskId' },
    ],
  ])(
    'that is %s is refused with its cause, and changes nothing',
    async (_description, corrupt, problem) => {
      const contents = corrupt(await createBackupText(createAppWithTasks('New')));
      const app = createAppWithTasks('Old');

      await expect(restoreBackupFile(app, contents)).rejects.toMatchObject({ problem });

      expect(listTitles(app)).toEqual(['Old']);
    },
  );

  it('over 100 MB is refused', async () => {
    const restoration = restoreBackupFile(createTestApp(), '{', { sizeBytes: 100_000_001 });

    await expect(restoration).rejects.toMatchObject({ problem: { cause: 'tooLarge' } });
  });
});

describe('backup', () => {
  it('leaves out and counts the rows that a restore would refuse', async () => {
    const { ports } = createAppWithTasks('A');
    ports.keyValueStore.setString(
      ports.keyValueStore.listKeys().find((key) => key.includes('/tasks/')),
      '{',
    );

    const result = await createServices(ports).backup.createBackup({ destination: 'file' });

    expect(result).toEqual({ omittedRowCount: 1 });
  });

  it('includes a Done that iOS stored while the app was closed', async () => {
    const app = createTestApp({ platform: 'ios' });
    addTask(app, { rules: [buildTimeRule('once', '2027-01-10T16:00')] });
    await advanceClockTo(app, '2027-01-10T16:00+03:00');
    app.ports.notificationScheduler.setEventHandler(async () => {});
    await pressNotification(app, 'done');

    const { data } = JSON.parse(await createBackupText(app));

    expect(data.occurrences).toMatchObject([{ state: 'done' }]);
  });

  it('leaves no copy in the cache after saving', async () => {
    const app = createAppWithTasks('A');

    await createBackupText(app);

    expect(app.ports.fileSystem.listFilePaths(app.ports.fileSystem.cacheDirectory)).toEqual([]);
  });

  it('does not count as the last backup when the user cancels', async () => {
    const app = createAppWithTasks('A');
    app.ports.filePicker.cancelsNextExport = true;

    await app.services.backup.createBackup({ destination: 'file' });

    expect(app.services.backup.lastBackup.getValue()).toBeNull();
  });
});

describe('a backup with a password', () => {
  async function createProtectedBackup(destination = 'file') {
    const app = createAppWithTasks('Renew passport');
    await app.services.backup.createBackup({ destination, password: 'كلمة سر' });
    return app;
  }

  it('restores with that password', async () => {
    const { backup } = (await createProtectedBackup()).services;

    const { data } = await backup.readBackup(await backup.pickBackupFile(), {
      password: 'كلمة سر',
    });

    expect(data.tasks).toMatchObject([{ title: 'Renew passport' }]);
  });

  it.each([
    [undefined, 'passwordRequired'],
    ['other', 'wrongPassword'],
  ])('refuses the password %s as %s', async (password, cause) => {
    const { backup } = (await createProtectedBackup()).services;

    await expect(
      backup.readBackup(await backup.pickBackupFile(), { password }),
    ).rejects.toMatchObject({ problem: { cause } });
  });

  it('leaves no unencrypted copy beside the shared file', async () => {
    const { fileSystem } = (await createProtectedBackup('share')).ports;

    expect(fileSystem.listFilePaths(fileSystem.cacheDirectory)).toEqual([
      expect.stringMatching(/\.zip$/),
    ]);
  });
});
