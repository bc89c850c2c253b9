import { startServer } from '../src/start-server';
import { startProviderServers } from './provider-servers';
import { createTestDatabase } from './test-database';

const DEFAULT_PROVIDER_TIMEOUT_MS = 30_000;

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;

/** A new database and local providers, at 08:00 UTC on 10 January 2027. Call `destroy` after. */
export async function createTestBackend() {
  const database = await createTestDatabase();
  const clock = { nowMs: Date.parse('2027-01-10T08:00:00Z') };
  const getNowMs = () => clock.nowMs;
  const providers = await startProviderServers(getNowMs);
  const logLines: string[] = [];
  const stopFunctions = new Set<() => Promise<void>>();

  /** Resolves before the first refresh ends; `synchronize` waits for it. */
  async function startReplica({ providerTimeoutMs = DEFAULT_PROVIDER_TIMEOUT_MS } = {}) {
    const server = await startServer({
      databaseUrl: database.url,
      host: '127.0.0.1',
      port: 0,
      logLevel: 'debug',
      logStream: { write: (line) => void logLines.push(line) },
      providers: providers.createClients(providerTimeoutMs),
      getNowMs,
    });
    stopFunctions.add(server.stop);
    const request = (path: string, init?: RequestInit) => fetch(`${server.url}${path}`, init);
    return {
      ...server,
      request,
      readJson: async (path: string) => (await request(path)).json(),
      async synchronizeAfter(durationMs: number): Promise<void> {
        clock.nowMs += durationMs;
        await server.synchronize();
      },
      stop(): Promise<void> {
        stopFunctions.delete(server.stop);
        return server.stop();
      },
    };
  }

  async function startSynchronizedReplica(options?: { providerTimeoutMs: number }) {
    const replica = await startReplica(options);
    await replica.synchronize();
    return replica;
  }

  async function destroy(): Promise<void> {
    await Promise.all([...stopFunctions].map((stop) => stop()));
    await providers.stop();
    await database.drop();
  }

  return { database, providers, logLines, startReplica, startSynchronizedReplica, destroy };
}
