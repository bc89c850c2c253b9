import {
  CURRENCY_CODES,
  LATEST_RATES_PATH,
  METAL_HISTORY_PATH,
  METAL_SPOT_PATH,
} from '@reminders-toolbox/contract';
import Fastify, { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

import { describeHealth } from './health';
import {
  MAX_HISTORY_DAY_COUNT,
  type SerializedResponse,
  type SnapshotStore,
} from './snapshot-store';

const CACHE_CONTROL = 'public, max-age=300, stale-if-error=86400';
const RETRY_AFTER_SECONDS = 60;
const REQUEST_TIMEOUT_MS = 10_000;
const MAX_ECHOED_LENGTH = 20;
const KNOWN_CODES = new Set(CURRENCY_CODES);

/** A repeated parameter arrives as an array. */
type QueryRoute = { Querystring: Record<string, string | string[] | undefined> };

export interface AppOptions {
  store: SnapshotStore;
  getNowMs(): number;
  logLevel: string;
  /** Defaults to standard output. */
  logStream?: { write(line: string): void };
}

function sendError(reply: FastifyReply, statusCode: number, message: string): void {
  reply.code(statusCode).header('cache-control', 'no-store').send({ statusCode, message });
}

function sendResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  response: SerializedResponse | null,
): void {
  if (response === null) {
    reply.header('retry-after', RETRY_AFTER_SECONDS);
    sendError(reply, 503, 'No data has been fetched for this request yet');
    return;
  }
  reply.header('cache-control', CACHE_CONTROL).header('etag', response.etag);
  // The header may list several tags, and a compressing CDN prefixes them with W/.
  if (request.headers['if-none-match']?.includes(response.etag)) {
    reply.code(304).send();
  } else {
    reply.header('content-type', 'application/json; charset=utf-8').send(response.body);
  }
}

export function createApp({ store, getNowMs, logLevel, logStream }: AppOptions) {
  const app = Fastify({
    requestTimeout: REQUEST_TIMEOUT_MS,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    logger: {
      level: logLevel,
      stream: logStream,
      // The default serializer adds the client's address and port.
      serializers: { req: ({ method, url }) => ({ method, url }) },
    },
  });

  app.get<QueryRoute>(LATEST_RATES_PATH, (request, reply) => {
    const base = String(request.query.base ?? 'USD');
    const code = base.toUpperCase();
    if (KNOWN_CODES.has(code)) {
      sendResponse(request, reply, store.getLatestRates(code));
    } else {
      sendError(reply, 400, `Unknown base currency "${base.slice(0, MAX_ECHOED_LENGTH)}"`);
    }
  });

  app.get(METAL_SPOT_PATH, (request, reply) => {
    sendResponse(request, reply, store.getMetalSpot());
  });

  app.get<QueryRoute>(METAL_HISTORY_PATH, (request, reply) => {
    const days = String(request.query.days ?? '30');
    const dayCount = Number(days);
    if (Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_HISTORY_DAY_COUNT) {
      sendResponse(request, reply, store.getMetalHistory(dayCount));
    } else {
      const expectation = `days must be an integer from 1 to ${MAX_HISTORY_DAY_COUNT}`;
      sendError(reply, 400, `${expectation}, received "${days.slice(0, MAX_ECHOED_LENGTH)}"`);
    }
  });

  app.get('/health', (_request, reply) => {
    const health = describeHealth(store.getData(), getNowMs());
    const statusCode = health.status === 'unavailable' ? 503 : 200;
    reply.code(statusCode).header('cache-control', 'no-store').send(health);
  });

  return app;
}
