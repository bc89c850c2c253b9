import {
  advanceClockTo,
  createTestApp,
  listDeliveryTimes,
} from '../../../../test/builders/create-test-app';
import { loadSampleMoney } from '../../../../dev/sample-data/sample-money';
import { currencySelectionSchema } from '../../currency/domain/rates';
import { hawlSettingSchema, zakatEntrySchema } from '../domain/records';
import { EMPTY_WORKSHEET, worksheetSchema } from '../domain/worksheet';

const RAMADAN_30_1447 = '2026-03-19';
const RAMADAN_1_1448 = '2027-02-08';

function createAppWithHawl(date: string, now?: string) {
  const app = createTestApp({ now });
  app.services.zakat.setHawl(date);
  const { taskId } = app.services.zakat.hawlSetting.getValue();
  return { app, taskId, ...app.services };
}

describe('hawl reminder', () => {
  it.each([
    ['30 Ramadan', RAMADAN_30_1447, ['2027-03-08', '2028-02-25', '2029-02-13', '2030-02-03']],
    [
      '1 Ramadan',
      RAMADAN_1_1448,
      ['2027-02-08', '2028-01-28', '2029-01-16', '2030-01-05', '2030-12-26'],
    ],
  ])('notifies on %s of each Hijri year', async (_name, date, expectedDates) => {
    const { app } = createAppWithHawl(date);

    await advanceClockTo(app, '2030-12-31T00:00+03:00');

    expect(listDeliveryTimes(app)).toEqual(
      expectedDates.map((day) => new Date(`${day}T09:00+03:00`)),
    );
  });

  it('stays on day 30 when its day 29 in a short month is picked again', () => {
    const { zakat, reminders, taskId } = createAppWithHawl(RAMADAN_30_1447);

    zakat.setHawl('2027-03-08');

    expect(reminders.getTaskDraft(taskId).alerts[0].rule).toMatchObject({ hijriDay: 30 });
  });

  it('completes next year when it starts today', () => {
    const { zakat } = createAppWithHawl(RAMADAN_1_1448, '2027-02-08T07:00+03:00');

    expect(zakat.getHawl().nextDate).toBe('2028-01-28');
  });

  it('is still due today after its notification time', () => {
    const { zakat } = createAppWithHawl(RAMADAN_30_1447, '2027-03-08T23:00+03:00');

    expect(zakat.getHawl().nextDate).toBe('2027-03-08');
  });

  it('takes its Hijri day from the adjusted calendar', () => {
    const { zakat, preferences, reminders } = createTestApp().services;
    preferences.updatePreferences({ hijriAdjustmentDays: 1 });

    zakat.setHawl('2027-02-07');

    expect(reminders.alerts.listRecords()).toMatchObject([{ hijriMonth: 9, hijriDay: 1 }]);
  });

  it.each([
    [1, '2027-02-07'],
    [-2, '2027-02-10'],
  ])('follows a later Hijri adjustment of %d to %s', async (hijriAdjustmentDays, date) => {
    const { app, zakat, preferences } = createAppWithHawl(RAMADAN_1_1448);

    preferences.updatePreferences({ hijriAdjustmentDays });

    expect(zakat.getHawl().nextDate).toBe(date);
    await advanceClockTo(app, '2027-03-01T00:00+03:00');
    expect(listDeliveryTimes(app)).toEqual([new Date(`${date}T09:00+03:00`)]);
  });

  it('moves the same task, with the user’s edits, to a new date', () => {
    const { zakat, reminders, taskId } = createAppWithHawl(RAMADAN_30_1447);
    reminders.saveTask(taskId, { ...reminders.getTaskDraft(taskId), title: 'Family zakat' });

    zakat.setHawl(RAMADAN_1_1448);

    expect(reminders.tasks.listRecords()).toMatchObject([{ id: taskId, title: 'Family zakat' }]);
    expect(reminders.alerts.listRecords()).toMatchObject([{ hijriMonth: 9, hijriDay: 1 }]);
  });

  it('is not set after its task is deleted from the reminders', () => {
    const { zakat, reminders, taskId } = createAppWithHawl(RAMADAN_1_1448);

    reminders.deleteTask(taskId);

    expect(zakat.getHawl()).toBeNull();
  });

  it('creates a new task when it is set after the old one was deleted', () => {
    const { zakat, reminders, taskId } = createAppWithHawl(RAMADAN_1_1448);
    reminders.deleteTask(taskId);

    zakat.setHawl(RAMADAN_1_1448);

    expect(reminders.tasks.listRecords()).toMatchObject([{ title: 'Zakat is due' }]);
  });

  it('returns when clearing it is undone', () => {
    const { zakat } = createAppWithHawl(RAMADAN_1_1448);

    zakat.clearHawl()();

    expect(zakat.getHawl()).toEqual({ nextDate: RAMADAN_1_1448, isReminderEnabled: true });
  });

  it('turns a disabled task on again when a date is picked', () => {
    const { zakat, reminders, taskId } = createAppWithHawl(RAMADAN_1_1448);
    reminders.setTaskEnabled(taskId, { enabled: false });

    zakat.setHawl(RAMADAN_1_1448);

    expect(zakat.getHawl().isReminderEnabled).toBe(true);
  });
});

describe('backed-up money data', () => {
  it('passes the strict validation of a restore', async () => {
    const app = createTestApp();
    await loadSampleMoney({ ...app, size: 'sample' });
    const { zakat, currency } = app.services;

    const rows = [
      [worksheetSchema, zakat.worksheet.getValue()],
      [hawlSettingSchema, zakat.hawlSetting.getValue()],
      [currencySelectionSchema, currency.selection.getValue()],
      ...zakat.entries.listRecords().map((entry) => [zakatEntrySchema, entry]),
    ];

    expect(rows.filter(([schema, row]) => !schema.isValidSync(row, { strict: true }))).toEqual([]);
  });
});

describe('restored zakat data', () => {
  it('is refused when an amount overflows to Infinity', () => {
    const amounts = { assetsQar: JSON.parse('1e999'), debtsQar: 0, nisabQar: 1, dueQar: 0 };
    const entry = { id: 'entry', date: '2027-01-10T08:00:00Z', ...amounts };

    expect(() => zakatEntrySchema.validateSync(entry, { strict: true })).toThrow(/^assetsQar/);
  });

  it('is refused when a worksheet line is repeated, which would count it twice', () => {
    const worksheet = {
      ...EMPTY_WORKSHEET,
      lines: [...EMPTY_WORKSHEET.lines, EMPTY_WORKSHEET.lines[0]],
    };

    expect(() => worksheetSchema.validateSync(worksheet, { strict: true })).toThrow(/^lines/);
  });
});
