import type {MailMischief} from '../system/mail-relay';
import type {System} from '../system/system';
import {until} from '../until';
import type {Fault} from './havoc';

const MISCHIEF: Record<string, MailMischief> = {
  hung: () => {},
  refused: caller => caller.end('421 Try again later\r\n'),
  'answered nonsense': caller => caller.end('\0\xff<html>\r\n250\r\n'),
  'took the mail, then dropped the call'(caller, pass) {
    const mailbox = pass();
    caller.prependListener('data', (sent: Buffer) => {
      if (!sent.toString().endsWith('.\r\n')) return;
      mailbox.unpipe(caller);
      mailbox.once('data', () => caller.destroy()).resume();
    });
  },
};

async function strike(
  {mailRelay}: System,
  mischief: MailMischief,
): Promise<boolean> {
  let hit = false;
  mailRelay.misbehave((caller, pass) => {
    hit = true;
    mischief(caller, pass);
  });
  await until(() => hit, 4000);
  mailRelay.misbehave(undefined);
  return hit;
}

export function badMail(system: System): Record<string, Fault> {
  return Object.fromEntries(
    Object.entries(MISCHIEF).map(([name, mischief]) => [
      `SMTP ${name}`,
      () => strike(system, mischief),
    ]),
  );
}
