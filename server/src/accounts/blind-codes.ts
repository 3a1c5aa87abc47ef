import {setTimeout as sleep} from 'node:timers/promises';
import type {ServerContext} from '../context';
import {codeMail} from '../mail/code-mail';
import {issueCode, redeemCode, type CodeSlot, type Recipient} from './codes';
import {holderOf} from './accounts';

// For callers who know only a CPF. With or without an account they get the
// same answer, after the same statements, in the same time.

/** Far longer than the work, so that what differs in it cannot be timed. */
const ANSWER_MS = 200;

async function evenlyTimed<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  const floor = sleep(ANSWER_MS);
  try {
    return await work();
  } finally {
    await floor;
  }
}

/** The slot's target is the CPF. */
export function mailCodeIfRegistered(
  context: ServerContext,
  slot: CodeSlot,
): Promise<void> {
  return evenlyTimed(async () => {
    const holder = await holderOf(context.db, slot.target);
    const recipient = holder && {userId: holder.id, to: holder.email};
    const code = await issueCode(context, slot, recipient);
    if (!recipient) return;
    // Not awaited: the mail server's delay or failure would give it away.
    context.mailer
      .send({to: recipient.to, ...codeMail(slot.purpose, code)})
      .catch((err: unknown) => context.log.warn({err}, 'code not mailed'));
  });
}

export function redeemBlindCode(
  context: ServerContext,
  slot: CodeSlot,
  code: string,
): Promise<Recipient> {
  return evenlyTimed(() => redeemCode(context, slot, code));
}
