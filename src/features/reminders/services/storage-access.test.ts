import { generateTaskDrafts } from '../../../../dev/sample-data/generate-task-drafts';
import { advanceClockTo, createTestApp } from '../../../../test/builders/create-test-app';
import { addTask, buildTimeRule } from '../../../../test/builders/reminders';
import { createServices } from '../../../bootstrap/create-services';

async function countWritesOfToggle(taskCount) {
  const { ports, services } = createTestApp();
  const [taskId] = services.database.runTransaction(() =>
    generateTaskDrafts(taskCount, '2027-01-10').map((draft) =>
      services.reminders.saveTask(null, draft),
    ),
  );
  await services.scheduling.reconcile();
  ports.keyValueStore.writeCount = 0;
  services.reminders.setTaskEnabled(taskId, { enabled: false });
  await services.scheduling.reconcile();
  return ports.keyValueStore.writeCount;
}

async function countReadsOfStartup(until) {
  const app = createTestApp();
  addTask(app, { rules: [buildTimeRule('daily', '2027-01-10T09:00')] });
  await advanceClockTo(app, until);
  app.ports.keyValueStore.readCount = 0;
  createServices(app.ports).reminders.listTaskItems({
    nowMs: Date.parse(until),
    timeZone: 'Asia/Qatar',
  });
  return app.ports.keyValueStore.readCount;
}

describe('storage access', () => {
  it('writes as many keys for a toggle among 200 tasks as among 2', async () => {
    expect(await countWritesOfToggle(200)).toBe(await countWritesOfToggle(2));
  });

  it('reads as many keys at startup after 60 days of history as after 2', async () => {
    expect(await countReadsOfStartup('2027-03-11T12:00Z')).toBe(
      await countReadsOfStartup('2027-01-12T12:00Z'),
    );
  });
});
