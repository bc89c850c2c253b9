import { MAX_HISTORY_DAY_COUNT, type SnapshotStore } from '../http/snapshot-store';
import { MS_PER_DAY, MS_PER_MINUTE, toUtcDate } from '../time';
import { JOBS, describeError, type Job, type JobContext } from './jobs';

const JOB_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;

export function createRefresher(store: SnapshotStore, context: JobContext) {
  const { repository, logger, getNowMs, signal } = context;

  async function loadStoredData(): Promise<void> {
    const loadedAtMs = getNowMs();
    const firstDate = toUtcDate(loadedAtMs - MAX_HISTORY_DAY_COUNT * MS_PER_DAY);
    store.setData({
      loadedAtMs,
      rates: await repository.readSnapshot('rates'),
      metals: await repository.readSnapshot('metals'),
      metalDays: await repository.listMetalDays(firstDate),
    });
  }

  async function runJob({ name, intervalMs, run }: Job): Promise<void> {
    // Scheduled first, so that a crash loop can't flood the providers.
    await repository.scheduleJob(name, getNowMs() + JOB_RETRY_DELAY_MS);
    try {
      await run(context);
    } catch (error) {
      logger.error({ job: name, reason: describeError(error) }, 'job failed');
      return;
    }
    await repository.scheduleJob(name, getNowMs() + intervalMs);
    await loadStoredData();
    logger.info({ job: name }, 'job succeeded');
  }

  async function runDueJobs(): Promise<void> {
    for (const job of JOBS) {
      if (!signal.aborted && (await repository.isJobDue(job.name, getNowMs()))) {
        await runJob(job);
      }
    }
  }

  /** Runs the due jobs, and loads what any replica stored. Never rejects. */
  async function synchronize(): Promise<void> {
    try {
      await repository.runWithRefreshLock(runDueJobs);
      await loadStoredData();
    } catch (error) {
      logger.error({ reason: describeError(error) }, 'database unavailable');
    }
  }

  return { loadStoredData, synchronize };
}
