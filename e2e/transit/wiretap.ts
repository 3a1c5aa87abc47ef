import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

export interface Wiretap {
  /** The same address, through the tap. */
  url: string;
  /** Every byte that crossed, one line for each direction of a connection. */
  heard(): string;
  close(): Promise<void>;
}

/** A TCP relay in front of a port on loopback, as an eavesdropper would sit. */
export async function startWiretap(target: string): Promise<Wiretap> {
  const streams: Buffer[][] = [];
  const sockets = new Set<Socket>();

  function carry(from: Socket, to: Socket): void {
    const chunks: Buffer[] = [];
    streams.push(chunks);
    sockets.add(from);
    from.on('data', (chunk: Buffer) => chunks.push(chunk));
    from.on('error', () => to.destroy());
    from.pipe(to);
  }

  const url = new URL(target);
  const destination = {host: '127.0.0.1', port: Number(url.port)};
  const relay = createServer({noDelay: true}, client => {
    const server = connect({...destination, noDelay: true});
    carry(client, server);
    carry(server, client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = String((relay.address() as AddressInfo).port);
  return {
    url: url.href.replace(/\/$/, ''),
    heard: () =>
      streams.map(one => Buffer.concat(one).toString('latin1')).join('\n'),
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(relay.close(), 'close');
    },
  };
}
