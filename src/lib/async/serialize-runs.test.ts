import { serializeRuns } from './serialize-runs';

describe('serializeRuns', () => {
  it('runs once more for all the calls made during a run', async () => {
    const events = [];
    const run = serializeRuns(async () => {
      events.push('start');
      await new Promise((resolve) => setTimeout(resolve));
      events.push('end');
    });

    const firstRun = run();
    await Promise.resolve();
    await Promise.all([firstRun, run(), run()]);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it('runs again after a rejection', async () => {
    const run = serializeRuns(
      jest.fn().mockRejectedValueOnce(new Error('first run')).mockResolvedValue(undefined),
    );

    await expect(run()).rejects.toThrow('first run');

    await expect(run()).resolves.toBeUndefined();
  });
});
