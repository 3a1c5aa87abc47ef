import {isDeepStrictEqual} from 'node:util';
import {COLLECTIONS} from '@guiche/core/records/collections';
import {eq} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Connector} from '../municipalities/connectors';
import {fetchDetails} from '../municipalities/details';
import {municipalities} from '../municipalities/tables';
import {isOffered} from './fetch';
import {queueForCity} from './queue';

/** Reads a municipality's details again, and follows a change of services. */
export async function pullCity(
  {db, clock, realtime}: ServerContext,
  city: Connector,
): Promise<Connector> {
  const {id, available, profile} = city;
  const details = await fetchDetails(city.call, id);
  if (isDeepStrictEqual(details, {available, profile})) return city;
  const switched = COLLECTIONS.filter(
    one => isOffered(profile, one) !== isOffered(details.profile, one),
  );
  await db.transaction(async tx => {
    await tx
      .update(municipalities)
      .set(details)
      .where(eq(municipalities.id, id));
    await queueForCity(tx, id, switched, clock());
  });
  realtime.cityChanged(id);
  return {...city, ...details};
}
