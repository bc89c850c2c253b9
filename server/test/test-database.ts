import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

const ADMIN_URL = process.env.TEST_DATABASE_URL ?? 'postgres://postgres@localhost:5432/postgres';

async function runAdminQuery(sql: string): Promise<void> {
  const client = new Client({ connectionString: ADMIN_URL, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL must be running at TEST_DATABASE_URL (${client.host}:${client.port}): ${message || code}`,
    );
  }
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates an empty database, which the caller must drop. */
export async function createTestDatabase() {
  const name = `rates_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminQuery(`CREATE DATABASE ${name}`);
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return {
    url: url.href,
    /** Ends every connection and refuses new ones, as an outage does. */
    async startOutage(): Promise<void> {
      await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await runAdminQuery(
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
    },
    endOutage: () => runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
    drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
