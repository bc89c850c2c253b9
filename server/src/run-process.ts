import { readConfig } from './config';
import type { Providers } from './providers/provider';
import { describeError } from './refresh/jobs';
import { startServer } from './start-server';

/** Serves until SIGINT or SIGTERM. A failure to start prints one line and sets exit code 1. */
export async function runProcess(providers: Providers): Promise<void> {
  try {
    const server = await startServer({ ...readConfig(process.env), providers, getNowMs: Date.now });
    await new Promise((resolve) => {
      process.once('SIGINT', resolve);
      process.once('SIGTERM', resolve);
    });
    await server.stop();
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}
