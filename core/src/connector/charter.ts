import {charterInput} from '../charter/schema';
import {day} from '../contract/fields';
import {route} from '../contract/route';

export const getCharter = route({
  method: 'GET',
  path: '/charter',
  summary: 'The whole service charter, with no services if there is none',
  access: 'key',
  response: charterInput.extend({
    /** The day on which any of it last changed. */
    updatedOn: day.nullable().default(null),
  }),
});
