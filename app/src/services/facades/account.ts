import * as routes from '@guiche/core/api/account';
import type {Route, RouteInput} from '@guiche/core/contract/route';
import type {Call, CallOptions} from '../transport';

type BodyOf<R extends Route> = RouteInput<R>[keyof RouteInput<R>];

export function accountFacade(call: Call) {
  const withBody =
    <R extends Route>(route: R, options?: CallOptions) =>
    (body: BodyOf<R>) =>
      call(route, {body} as RouteInput<R>, options);

  return {
    register: withBody(routes.register),
    recover: withBody(routes.recoverAccount),
    logIn: withBody(routes.logIn),
    logOut: () => call(routes.logOut, {}),
    sendResetCode: withBody(routes.sendResetCode),
    resetPassword: withBody(routes.resetPassword),
    binding: () => call(routes.getBinding, {}),
    sendDeviceCode: () => call(routes.sendDeviceCode, {}),
    bindDevice: withBody(routes.bindDevice),
    setPushToken: withBody(routes.setPushToken),
    savePrefs: withBody(routes.savePrefs),
    changePassword: withBody(routes.changePassword),
    sendEmailChangeCode: withBody(routes.sendEmailChangeCode),
    changeEmail: withBody(routes.changeEmail),
    exportData: () => call(routes.exportData, {}),
    requestDeletion: withBody(routes.requestDeletion, {endsSession: true}),
  };
}
