import type { MetalDay } from '@reminders-toolbox/contract';
import type { Pool } from 'pg';

import type { Snapshot } from '../snapshots/build-snapshot';
import type { FeedName } from '../snapshots/feeds';

/** Arbitrary, and the same in every replica. */
const REFRESH_LOCK_KEY = 7_236_401;

export type Repository = ReturnType<typeof createRepository>;

export function createRepository(pool: Pool) {
  return {
    async readSnapshot(feedName: FeedName): Promise<Snapshot | null> {
      const { rows } = await pool.query<{ payload: Snapshot }>(
        'SELECT payload FROM snapshots WHERE feed_name = $1',
        [feedName],
      );
      return rows[0]?.payload ?? null;
    },

    async writeSnapshot(feedName: FeedName, snapshot: Snapshot): Promise<void> {
      await pool.query(
        `INSERT INTO snapshots (feed_name, payload) VALUES ($1, $2)
         ON CONFLICT (feed_name) DO UPDATE SET payload = excluded.payload`,
        [feedName, snapshot],
      );
    },

    /** Returns the days from `firstDate` on, oldest first. */
    async listMetalDays(firstDate: string): Promise<MetalDay[]> {
      const { rows } = await pool.query<MetalDay>(
        `SELECT to_char(date, 'YYYY-MM-DD') AS date, xau, xag
         FROM metal_days WHERE date >= $1 ORDER BY 1`,
        [firstDate],
      );
      return rows;
    },

    async writeMetalDay({ date, xau, xag }: MetalDay): Promise<void> {
      await pool.query(
        `INSERT INTO metal_days (date, xau, xag) VALUES ($1, $2, $3)
         ON CONFLICT (date) DO UPDATE SET xau = excluded.xau, xag = excluded.xag`,
        [date, xau, xag],
      );
    },

    async isJobDue(jobName: string, nowMs: number): Promise<boolean> {
      const { rowCount } = await pool.query(
        'SELECT FROM job_schedule WHERE job_name = $1 AND next_run_at > $2',
        [jobName, new Date(nowMs)],
      );
      return rowCount === 0;
    },

    async scheduleJob(jobName: string, nextRunAtMs: number): Promise<void> {
      await pool.query(
        `INSERT INTO job_schedule (job_name, next_run_at) VALUES ($1, $2)
         ON CONFLICT (job_name) DO UPDATE SET next_run_at = excluded.next_run_at`,
        [jobName, new Date(nextRunAtMs)],
      );
    },

    /** Does nothing while another replica holds the lock. */
    async runWithRefreshLock(runTask: () => Promise<void>): Promise<void> {
      const client = await pool.connect();
      // A checked-out client that loses its connection ends the process unless it has a listener.
      const ignoreError = () => undefined;
      client.on('error', ignoreError);
      try {
        const { rows } = await client.query<{ is_locked: boolean }>(
          'SELECT pg_try_advisory_lock($1) AS is_locked',
          [REFRESH_LOCK_KEY],
        );
        if (rows[0]?.is_locked) {
          await runTask();
          await client.query('SELECT pg_advisory_unlock($1)', [REFRESH_LOCK_KEY]);
        }
      } catch (error) {
        // Closing the connection releases the lock.
        client.release(true);
        throw error;
      }
      client.off('error', ignoreError);
      client.release();
    },
  };
}
