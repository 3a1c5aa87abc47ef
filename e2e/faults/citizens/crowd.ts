import {setTimeout as sleep} from 'node:timers/promises';
import {inspect} from 'node:util';
import {deleteAccount, listen, signUp} from './account';
import {newCitizen, type Citizen} from './citizen';
import {link, moveIn, unlink} from './links';
import {decide, getNews, pry, read} from './papers';
import type {World} from './phone';
import {issue, pay} from './slips';

const AT_ONCE = 12;
const ACTS = [issue, issue, issue, pay, pay, read, read, decide, decide];
const RARER_ACTS = [link, link, unlink, getNews];

export interface Crowd {
  /** Lets each act under way reach its answer, and gives all who came. */
  disperse(): Promise<Citizen[]>;
}

async function live(
  citizen: Citizen,
  all: Citizen[],
  isOver: () => boolean,
): Promise<void> {
  const {dice} = citizen;
  await moveIn(citizen);
  await signUp(citizen);
  const socket = await listen(citizen);
  const acts = [
    link,
    ...dice.shuffle([...ACTS, ...RARER_ACTS]),
    () => pry(citizen, dice.pick(all.slice(-AT_ONCE)) ?? citizen),
    ...(dice.chance(0.6) ? [deleteAccount] : []),
  ];
  try {
    for (const act of acts) {
      if (isOver()) return;
      await act(citizen);
      await sleep(dice.between(0, 300));
    }
  } finally {
    socket.close();
  }
}

export function gatherCrowd(world: World): Crowd {
  const all: Citizen[] = [];
  let over = false;

  async function fillSeat(seat: number): Promise<void> {
    // Staggered, so that every kind of act is under way at any moment.
    await sleep(seat * 400);
    for (let serial = seat; !over; serial += AT_ONCE) {
      const citizen = newCitizen(world, serial);
      all.push(citizen);
      await live(citizen, all, () => over).catch((error: unknown) =>
        world.ledger.violate('answer', `${citizen.marker}: ${inspect(error)}`),
      );
    }
  }

  const seats = Array.from({length: AT_ONCE}, (_, seat) => fillSeat(seat));
  return {
    async disperse() {
      over = true;
      await Promise.all(seats);
      return all;
    },
  };
}
