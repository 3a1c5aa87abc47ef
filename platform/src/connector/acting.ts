import type {City} from '../cities/tables';
import {writeBesideRegister, type CityWrite} from '../cities/write';
import type {PlatformContext} from '../context';
import {viewerOf} from '../people/viewer';
import type {Reading} from './reading';

/** A write made for a citizen. It reads inside its own transaction. */
export type Acting = CityWrite & Reading;

export function actFor<Result>(
  context: PlatformContext,
  {ibgeCode}: City,
  personId: string,
  work: (acting: Acting) => Promise<Result>,
): Promise<Result> {
  return writeBesideRegister(context, ibgeCode, async write => {
    const viewer = await viewerOf(write.tx, ibgeCode, personId);
    return work({...write, db: write.tx, viewer});
  });
}
