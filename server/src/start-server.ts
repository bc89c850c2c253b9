import type { Config } from './config';
import { openDatabase } from './database/open-database';
import { createRepository } from './database/repository';
import { createApp, type AppOptions } from './http/create-app';
import { createSnapshotStore } from './http/snapshot-store';
import type { Providers } from './providers/provider';
import { createRefresher } from './refresh/refresher';
import { MS_PER_MINUTE } from './time';

const SYNCHRONIZE_INTERVAL_MS = MS_PER_MINUTE;

interface ServerOptions extends Config, Pick<AppOptions, 'getNowMs' | 'logStream'> {
  providers: Providers;
}

/** Resolves once the stored data is being served. The first refresh continues in the background. */
export async function startServer(options: ServerOptions) {
  const { databaseUrl, host, port, providers, getNowMs } = options;
  const store = createSnapshotStore();
  const app = createApp({ ...options, store });
  const pool = await openDatabase(databaseUrl, app.log);
  const shutdown = new AbortController();
  const refresher = createRefresher(store, {
    repository: createRepository(pool),
    providers,
    logger: app.log,
    getNowMs,
    signal: shutdown.signal,
  });

  let url: string;
  try {
    await refresher.loadStoredData();
    url = await app.listen({ host, port });
  } catch (error) {
    await pool.end();
    throw error;
  }

  let pendingRun: Promise<void> | null = null;
  /** Joins the run in progress, if there is one. */
  function synchronize(): Promise<void> {
    pendingRun ??= refresher.synchronize().finally(() => {
      pendingRun = null;
    });
    return pendingRun;
  }

  void synchronize();
  const timer = setInterval(synchronize, SYNCHRONIZE_INTERVAL_MS);

  return {
    url,
    synchronize,
    /** Cancels provider requests, finishes the requests in progress, and closes every connection. */
    async stop(): Promise<void> {
      clearInterval(timer);
      shutdown.abort();
      await Promise.all([app.close(), pendingRun]);
      await pool.end();
    },
  };
}
