import {isDeepStrictEqual} from 'node:util';
import {MAX_SERVICES} from '@guiche/core/charter/schema';
import {readCharter, writeCharter} from '../../charter/store';
import {ImportRefused} from '../problems';
import {enterInHistory} from './history';
import type {Applying} from './step';
import type {Withdrawal} from './withdraw';

/** A partial import adds and replaces services; a full one is the whole list. */
export async function applyCharter(
  applying: Applying,
): Promise<Withdrawal & {changed: number}> {
  const {write, stage, full} = applying;
  const {services: given, hasServices, rest} = stage.charter;
  const {updatedOn: _, ...held} = await readCharter(
    write.tx,
    write.city.ibgeCode,
  );
  const live = held.services.length;
  const {superseded} = await enterInHistory(applying, 'services');
  if (superseded) return {changed: 0, withdrawn: 0, live};

  const before = new Map(held.services.map(service => [service.id, service]));
  const after = full && hasServices ? given : new Map([...before, ...given]);
  if (after.size > MAX_SERVICES) {
    throw new ImportRefused([
      `The charter would pass ${MAX_SERVICES} services.`,
    ]);
  }
  await writeCharter(write, {...held, ...rest, services: [...after.values()]});
  const changed = [...given.values()].filter(
    service => !isDeepStrictEqual(service, before.get(service.id)),
  );
  const withdrawn = held.services.filter(({id}) => !after.has(id));
  return {changed: changed.length, withdrawn: withdrawn.length, live};
}
