import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {runInThisContext} from 'node:vm';
import {phone} from './phone';

export interface Received extends Pick<IncomingMessage, 'url' | 'headers'> {
  body: string;
}

export function lendNodeFetch(): void {
  Object.assign(globalThis, runInThisContext('({fetch, AbortController})'));
}

/** A real HTTP server for one test, and Node's fetch in place of the phone's. */
export async function listenOnLoopback(
  respond: (response: ServerResponse, count: number) => void,
): Promise<{origin: string; received: Received[]}> {
  lendNodeFetch();
  const received: Received[] = [];
  const server = createServer(async (request, response) => {
    const {url, headers} = request;
    received.push({url, headers, body: await text(request)});
    respond(response, received.length);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  phone.onClose(async () => server.close().closeAllConnections());
  const {port} = server.address() as AddressInfo;
  return {origin: `http://127.0.0.1:${port}`, received};
}
