import {openApiOf, routesIn} from '../contract/openapi';
import * as charter from './charter';
import * as routes from './routes';

export function connectorOpenApi(): object {
  return openApiOf({
    title: 'Guichê connector API',
    prefix: routes.CONNECTOR_PREFIX,
    routes: routesIn(routes, charter),
  });
}
