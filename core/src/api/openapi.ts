import {openApiOf, routesIn} from '../contract/openapi';
import * as account from './account';
import * as charter from './charter';
import * as lists from './lists';
import * as municipalities from './municipalities';
import * as papers from './papers';
import {API_PREFIX} from './prefix';
import * as service from './service';
import * as slips from './slips';
import * as sync from './sync';

/** Every route of the citizen API, by name. */
export const citizenRoutes = routesIn(
  account,
  municipalities,
  sync,
  lists,
  slips,
  papers,
  charter,
  service,
);

export function citizenOpenApi(): object {
  return openApiOf({
    title: 'Guichê citizen API',
    prefix: API_PREFIX,
    routes: citizenRoutes,
  });
}
