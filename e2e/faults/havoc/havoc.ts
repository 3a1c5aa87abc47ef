import {setTimeout as sleep} from 'node:timers/promises';
import {diceOf, type Dice} from '../dice';
import {count, type Ledger} from '../ledger';
import type {System} from '../system/system';
import {badMail} from './bad-mail';
import {badPlatform} from './bad-platform';
import {crashes} from './crashes';

/** Strikes, mends what it broke, and says whether it met work under way. */
export type Fault = (dice: Dice) => Promise<boolean>;

const TRIES = 12;

interface Lane {
  name: string;
  faults: Record<string, Fault>;
  /** The longest calm between two of its faults. */
  calmMs: number;
}

async function runLane(
  {name, faults, calmMs}: Lane,
  {seed, rounds}: {seed: number; rounds: number},
  ledger: Ledger,
): Promise<void> {
  for (let round = 0; round < rounds; round += 1) {
    const order = diceOf(seed, `${name} ${round}`);
    for (const [kind, fault] of order.shuffle(Object.entries(faults))) {
      const dice = diceOf(seed, `${kind} ${round}`);
      await sleep(dice.between(calmMs / 4, calmMs));
      let tries = 1;
      while (!(await fault(dice))) {
        if (++tries > TRIES) throw new Error(`"${kind}" met no work`);
      }
      count(ledger.faults, kind);
    }
  }
}

/** A round is every kind of fault once. The lanes run side by side. */
export async function wreakHavoc(
  system: System,
  plan: {seed: number; rounds: number},
  ledger: Ledger,
): Promise<void> {
  const lanes = [
    {name: 'crashes', faults: crashes(system), calmMs: 2000},
    {name: 'platform', faults: badPlatform(system), calmMs: 1600},
    {name: 'mail', faults: badMail(system), calmMs: 8000},
  ];
  const ended = await Promise.allSettled(
    lanes.map(lane => runLane(lane, plan, ledger)),
  );
  for (const lane of ended) if (lane.status === 'rejected') throw lane.reason;
}
