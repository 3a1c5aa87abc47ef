import type {RegisterBatch} from '@guiche/platform/register/records';
import {writeRegister} from '@guiche/platform/register/write';
import {setTimeout as sleep} from 'node:timers/promises';
import {diceOf, type Dice} from '../dice';
import {count, newAccount, type Account} from '../ledger';
import {insist, NoAnswer} from './insist';
import {personOf, type Person} from './person';
import {Phone, type World} from './phone';

export interface Citizen extends World, Person {
  account: Account;
  phone: Phone;
  dice: Dice;
}

export function newCitizen(world: World, serial: number): Citizen {
  const person = personOf(serial);
  return {
    ...world,
    ...person,
    account: newAccount(),
    phone: new Phone(world, person),
    dice: diceOf(world.seed, person.marker),
  };
}

export function acknowledge({ledger}: Citizen, act: string): void {
  count(ledger.acts, act);
}

/** Now and then sends an act twice at once, as a phone that gave up waiting. */
export async function perhapsTwice<Result>(
  {dice}: Citizen,
  act: () => Promise<Result>,
): Promise<[Result, ...Result[]]> {
  if (dice.chance(0.6)) return [await act()];
  return Promise.all([act(), sleep(dice.between(0, 120)).then(act)]);
}

/** The clerk's connections suffer the database's faults like any other. */
export function atCityHall<Result>(
  {ledger}: World,
  work: () => Promise<Result>,
): Promise<Result> {
  return insist(ledger, () =>
    work().catch((cause: unknown) => {
      throw new NoAnswer('the register', {cause});
    }),
  );
}

export function enterInRegister(
  world: World,
  city: string,
  batch: RegisterBatch,
): Promise<void> {
  return atCityHall(world, () =>
    writeRegister(world.system.clerk, city, batch),
  );
}
