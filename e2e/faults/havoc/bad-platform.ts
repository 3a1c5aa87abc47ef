import {setTimeout as sleep} from 'node:timers/promises';
import {TIMEOUT_MS} from '@guiche/core/contract/route';
import type {Mischief} from '@guiche/server/sync/testing/relay';
import type {System} from '../system/system';
import {until} from '../until';
import type {Fault} from './havoc';

const TARGETS = [
  /^POST .*\/slips$/,
  /^POST .*\/decision$/,
  /^POST .*\/notices$/,
  /^POST .*\/lookup$/,
  /^POST .*\/redeem$/,
  /^GET .*\/changes/,
  /^GET .*\/(debts|relationships)/,
  /^GET .*\/(slips|messages|signatures)/,
  /^GET .*\/files/,
];

const outlastCaller = (): Promise<void> =>
  sleep(TIMEOUT_MS + 500, undefined, {ref: false});

const answering =
  (status: number, body: string, type?: string): Mischief =>
  async () => ({status, body, type});

const HANGS: Record<string, Mischief> = {
  'hung, then acted': forward => outlastCaller().then(forward),
  'acted, then hung': forward => forward().finally(outlastCaller),
};

const FAILURES: Record<string, Mischief> = {
  'answered late': forward => forward().finally(() => sleep(2500)),
  'dropped the call': async () => null,
  'acted, then dropped the call': forward => forward().then(() => null),
  'answered 502': answering(502, 'Bad Gateway', 'text/plain'),
  'refused the key': answering(
    401,
    '{"title":"No","status":401,"code":"unauthenticated"}',
  ),
  'answered 200 with a web page': answering(
    200,
    '<h1>Em manutenção</h1>',
    'text/html',
  ),
  'answered 200 with the wrong JSON': answering(200, '{"items":7,"id":[]}'),
  'acted, then sent half an answer': async forward => {
    const {body} = await forward();
    return {status: 200, body: body.slice(0, body.length / 2)};
  },
};

/** Spoils the next call of each of several kinds. */
async function strike(
  {relay}: System,
  targets: RegExp[],
  mischief: Mischief,
): Promise<boolean> {
  let hits = 0;
  const counted: Mischief = forward => {
    hits += 1;
    return mischief(forward);
  };
  const stops = targets.map(target => relay.misbehave(target, counted, 1));
  await until(() => hits === targets.length, 1500);
  for (const stop of stops) stop();
  return hits > 0;
}

export function badPlatform(system: System): Record<string, Fault> {
  const faultsOf = (kinds: Record<string, Mischief>, targets: number) =>
    Object.entries(kinds).map(([name, mischief]): [string, Fault] => [
      `platform ${name}`,
      dice => strike(system, dice.shuffle(TARGETS).slice(-targets), mischief),
    ]);
  // A hang holds its citizen for 15 s, so hanging every kind would idle the run.
  return Object.fromEntries([
    ...faultsOf(HANGS, 2),
    ...faultsOf(FAILURES, TARGETS.length),
  ]);
}
