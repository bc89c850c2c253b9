import path from 'node:path';

import type { FastifyBaseLogger } from 'fastify';
import { runner as runMigrations } from 'node-pg-migrate';
import { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

/** Applies pending migrations, waiting for a replica that is applying them, and returns a pool. */
export async function openDatabase(databaseUrl: string, logger: FastifyBaseLogger): Promise<Pool> {
  const connection = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  };
  try {
    await runMigrations({
      databaseUrl: connection,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`PostgreSQL at DATABASE_URL could not be migrated: ${message || code}`, {
      cause: error,
    });
  }
  const pool = new Pool({ ...connection, max: 3, query_timeout: QUERY_TIMEOUT_MS });
  pool.on('error', ({ message }) => logger.warn({ reason: message }, 'idle connection lost'));
  return pool;
}
