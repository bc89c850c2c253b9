import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Responder = (response: ServerResponse) => void;

export function respondWithJson(body: unknown, statusCode = 200): Responder {
  return (response) =>
    response
      .writeHead(statusCode, { 'content-type': 'application/json' })
      .end(JSON.stringify(body));
}

export const FAILURES = {
  'a timeout': () => undefined,
  'a body that stalls': (response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).write('[{"date":'),
  'a dropped connection': (response) => response.destroy(),
  'status 429': respondWithJson({ status: 429, message: 'Too many requests' }, 429),
  'status 500': respondWithJson({ status: 500, message: 'Internal error' }, 500),
  'an HTML body': (response) =>
    response.writeHead(200, { 'content-type': 'text/html' }).end('<html>Maintenance</html>'),
  'truncated JSON': (response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).end('[{"date":"2027-'),
} satisfies Record<string, Responder>;

/** Listens on a free loopback port. */
export async function startLocalServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
