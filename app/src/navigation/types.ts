import type {DebtStatus} from '@guiche/core/records/taxes';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

// Params appear in a browser's address, so they hold ids and never a person.

export type TabParams = {
  Home: undefined;
  Debts: {municipalityId?: string; status?: DebtStatus} | undefined;
  Cities: undefined;
  Services: undefined;
  Inbox: undefined;
};

export type CityTabParams = {
  CityRelationships: undefined;
  CityDebts: undefined;
  CityInvoices: undefined;
  CityProcesses: undefined;
  CityCertificates: undefined;
  CityCharter: undefined;
};

type InCity = {municipalityId: string};

export type RootParams = {
  Welcome: undefined;
  Register: undefined;
  SignIn: undefined;
  ResetPassword: undefined;
  RecoverAccount: undefined;
  DeviceBinding: undefined;
  DeletionReceipt: undefined;

  Main: NavigatorScreenParams<TabParams> | undefined;

  Settings: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  Privacy: undefined;
  DeleteData: undefined;

  LinkCity: undefined;
  City: InCity & Partial<NavigatorScreenParams<CityTabParams>>;
  Relationships: undefined;
  Relationship: {relationshipId: string};
  Debt: {debtId: string};

  Slips: undefined;
  Slip: {slipId: string};

  CharterCities: undefined;
  Charter: InCity;
  CharterService: InCity & {serviceId: string};

  Invoice: {invoiceId: string};
  Processes: undefined;
  Process: {processId: string};
  Signatures: undefined;
  Signature: {signatureId: string};
  Message: {messageId: string};
  CertificateRequest: InCity & {relationshipId?: string};
  Certificate: {certificateId: string};
};

export type RouteName = keyof RootParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootParams,
  Name
>;

export interface RouteDeclaration<Name extends RouteName = RouteName> {
  path: string;
  /** The phases of the session in which the screen exists. */
  during: readonly ('signedOut' | 'binding' | 'bound' | 'deleted')[];
  /**
   * Called when the screen first opens. Use `require`: `import()` would split
   * the web bundle, and a screen not yet opened would be missing offline.
   */
  load: () => ComponentType<ScreenProps<Name>>;
  /** The paths of a nested navigator's screens. */
  screens?: Record<string, string>;
}

export type FeatureRoutes = {[Name in RouteName]?: RouteDeclaration<Name>};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
