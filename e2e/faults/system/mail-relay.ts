import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

/** `pass` joins the caller to the real mailbox, and gives that connection. */
export type MailMischief = (caller: Socket, pass: () => Socket) => void;

export interface MailRelay {
  url: string;
  /** Applies to the next connection only. */
  misbehave(mischief: MailMischief | undefined): void;
  close(): Promise<void>;
}

export async function startMailRelay(mailboxUrl: string): Promise<MailRelay> {
  const open = new Set<Socket>();
  let next: MailMischief | undefined;

  function watch(socket: Socket): Socket {
    open.add(socket);
    return socket.on('error', () => {}).on('close', () => open.delete(socket));
  }

  const server = createServer(caller => {
    const pass = (): Socket => {
      const port = Number(new URL(mailboxUrl).port);
      const mailbox = watch(connect(port, '127.0.0.1'));
      caller.on('close', () => mailbox.destroy());
      caller.pipe(mailbox).pipe(caller);
      return mailbox;
    };
    const mischief = next ?? pass;
    next = undefined;
    mischief(watch(caller), pass);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    misbehave: mischief => void (next = mischief),
    async close() {
      for (const socket of open) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}
