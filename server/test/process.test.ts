import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { readConfig } from '../src/config';
import { createTestDatabase } from './test-database';

/** Runs the entry point that has fake providers. */
function spawnDevServer(databaseUrl: string) {
  return spawn(process.execPath, ['--import', 'tsx', 'server/dev/main.ts'], {
    env: { ...process.env, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' },
  });
}

describe('the server process', () => {
  it('exits with code 0 on SIGTERM', async () => {
    const database = await createTestDatabase();
    const server = spawnDevServer(database.url);
    const exit = once(server, 'exit');
    for await (const line of createInterface(server.stdout)) {
      if (JSON.parse(line).job === 'metalHistory') {
        break;
      }
    }

    server.kill('SIGTERM');

    const [exitCode] = await exit;
    await database.drop();
    expect(exitCode).toBe(0);
  });

  it('exits with one line that names PostgreSQL when the database is missing', async () => {
    const database = await createTestDatabase();
    await database.drop();
    const server = spawnDevServer(database.url);

    const [errorOutput, [exitCode]] = await Promise.all([
      text(server.stderr),
      once(server, 'exit'),
    ]);

    expect(errorOutput).toMatch(/^PostgreSQL at DATABASE_URL could not be migrated: .*\n$/);
    expect(exitCode).toBe(1);
  });
});

describe('readConfig', () => {
  it.each([
    [{}, 'DATABASE_URL must be set'],
    [{ DATABASE_URL: 'db.internal' }, 'DATABASE_URL must start with postgres://'],
    [{ DATABASE_URL: 'postgres://db/rates', PORT: 'http' }, 'PORT must be a number'],
  ])('names the invalid variable of %j', (environment, message) => {
    expect(() => readConfig(environment)).toThrow(message);
  });
});
