import {accountRoutes} from '@/screens/Account/routes';
import {certificatesRoutes} from '@/screens/Certificates/routes';
import {charterRoutes} from '@/screens/Charter/routes';
import {debtsRoutes} from '@/screens/Debts/routes';
import {inboxRoutes} from '@/screens/Inbox/routes';
import {invoicesRoutes} from '@/screens/Invoices/routes';
import {municipalitiesRoutes} from '@/screens/Municipalities/routes';
import {privacyRoutes} from '@/screens/Privacy/routes';
import {processesRoutes} from '@/screens/Processes/routes';
import {relationshipsRoutes} from '@/screens/Relationships/routes';
import {settingsRoutes} from '@/screens/Settings/routes';
import {signaturesRoutes} from '@/screens/Signatures/routes';
import {slipsRoutes} from '@/screens/Slips/routes';
import type {Phase} from '@/store/session/slice';
import {mainRoutes} from './main-tabs';
import type {FeatureRoutes, RouteDeclaration, RouteName} from './types';

/** Order matters: each phase opens on the first screen that it has. */
const routes: FeatureRoutes = {
  ...mainRoutes,
  ...accountRoutes,
  ...certificatesRoutes,
  ...charterRoutes,
  ...debtsRoutes,
  ...inboxRoutes,
  ...invoicesRoutes,
  ...municipalitiesRoutes,
  ...privacyRoutes,
  ...processesRoutes,
  ...relationshipsRoutes,
  ...settingsRoutes,
  ...signaturesRoutes,
  ...slipsRoutes,
};

export type NamedRoute = [RouteName, RouteDeclaration];

export function routesDuring(phase: Phase): NamedRoute[] {
  return (Object.entries(routes) as NamedRoute[]).filter(([, route]) =>
    route.during.includes(phase),
  );
}
