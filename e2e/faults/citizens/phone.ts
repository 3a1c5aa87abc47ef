import {randomUUID} from 'node:crypto';
import {listRoutes} from '@guiche/core/api/lists';
import {API_PREFIX} from '@guiche/core/api/prefix';
import type {CitizenRecord} from '@guiche/core/api/records';
import {refusalIn} from '@guiche/core/contract/answers';
import {
  urlOf,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@guiche/core/contract/route';
import type {Collection} from '@guiche/core/records/collections';
import {whileListed} from '@guiche/server/sync/testing/relay';
import type {Owners} from '../checks/owners';
import {diceOf, type Dice} from '../dice';
import type {Ledger} from '../ledger';
import type {Service} from '../system/service';
import type {System} from '../system/system';
import {insist, NoAnswer} from './insist';
import type {Person} from './person';

export interface World {
  seed: number;
  system: System;
  ledger: Ledger;
  owners: Owners;
}

interface Answer {
  ok: boolean;
  text: string;
}

/** Not kit's client: the checks need the text before a schema trims it. */
export function exchange(
  service: Service,
  path: string,
  {body, headers, method}: {body: unknown; headers: object; method: string},
): Promise<Answer> {
  const answered = fetch(service.origin + path, {
    method,
    headers: {'content-type': 'application/json', ...headers},
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(60_000),
  }).then(async answer => ({ok: answer.ok, text: await answer.text()}));
  return whileListed(service.inFlight, `${method} ${path}`, answered).catch(
    (cause: unknown) => {
      throw new NoAnswer(path, {cause});
    },
  );
}

export function requireOk({ok, text}: Answer): void {
  if (!ok) throw refusalIn(text) ?? new Error(`Not a refusal: ${text}`);
}

/** A citizen's device behind a balancer that knows nothing of dead nodes. */
export class Phone {
  token = '';
  private readonly deviceId = randomUUID();
  private readonly balancer: Dice;

  constructor(
    private readonly world: World,
    private readonly person: Person,
  ) {
    this.balancer = diceOf(world.seed, `balancer ${person.marker}`);
  }

  anyNode(): Service {
    const [first, second] = this.world.system.nodes;
    return this.balancer.chance(0.5) ? first : second;
  }

  async once<R extends Route>(
    route: R,
    input: RouteInput<R>,
    headers: object = {},
  ): Promise<RouteOutput<R>> {
    const {method, path, response} = route;
    const {ok, text} = await exchange(
      this.anyNode(),
      API_PREFIX + urlOf(route, input as object),
      {
        method,
        body: (input as {body?: unknown}).body,
        headers: {
          authorization: `Bearer ${this.token}`,
          'x-device-id': this.deviceId,
          ...headers,
        },
      },
    );
    this.world.owners.inspect(this.person, `${method} ${path}`, text);
    requireOk({ok, text});
    if (response === 'file') return {bytes: Buffer.from(text)} as never;
    return response?.parse(JSON.parse(text)) as never;
  }

  call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    headers?: object,
  ): Promise<RouteOutput<R>> {
    return insist(this.world.ledger, () => this.once(route, input, headers));
  }

  async list<C extends Collection>(
    collection: C,
    municipalityId?: string,
  ): Promise<CitizenRecord<C>[]> {
    const route = listRoutes[collection as 'debts'];
    const {items} = await this.call(route, {query: {municipalityId}});
    return items as CitizenRecord<C>[];
  }
}
