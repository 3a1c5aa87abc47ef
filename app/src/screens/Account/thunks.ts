import {describeDevice} from '@/services/device/identity';
import {
  askNotificationPermission,
  readPushToken,
} from '@/services/device/notification-permission';
import {accountFacade} from '@/services/facades/account';
import type {Result} from '@/services/result';
import {selectSession} from '@/store/session/selectors';
import {changeSession, wipe} from '@/store/session/thunks';
import type {AppThunk} from '@/store/types';

type Account = ReturnType<typeof accountFacade>;
type Attempt = AppThunk<Promise<Result<unknown>>>;
type Admission = Result<{token: string; deviceBound?: boolean}>;

/** Goes on to Home or to Device binding with the token that a call earns. */
export const enter =
  (ask: (account: Account) => Promise<Admission>): Attempt =>
  async (dispatch, _, {call}) => {
    const answer = await ask(accountFacade(call));
    if (!answer.ok) return answer;
    const {token, deviceBound} = answer.value;
    const phase = deviceBound ? 'bound' : 'binding';
    await dispatch(changeSession({phase, token}));
    return answer;
  };

export const mailBindingCode =
  (): Attempt =>
  async (dispatch, getState, {call}) => {
    const answer = await accountFacade(call).sendDeviceCode();
    if (!answer.ok) return answer;
    const session = selectSession(getState());
    await dispatch(changeSession({...session, codeSentAt: Date.now()}));
    return answer;
  };

/** Asks for the permission and, given it, tells the server the push token. */
export const enableNotifications =
  (): AppThunk<Promise<void>> =>
  async (_, __, {push}) => {
    if ((await askNotificationPermission()) !== 'granted') return;
    // Not awaited: with no push service, iOS may never answer.
    void readPushToken().then(async pushToken => {
      if (pushToken) await push.register(pushToken);
    });
  };

export const bindThisDevice =
  (code: string): Attempt =>
  async (dispatch, _, {call}) => {
    const device = {...describeDevice(), code};
    const answer = await accountFacade(call).bindDevice(device);
    if (!answer.ok) return answer;
    await dispatch(changeSession({phase: 'bound', token: answer.value.token}));
    void dispatch(enableNotifications());
    return answer;
  };

/** The wipe does not wait for the server, so signing out works offline. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, {call}) => {
    if (selectSession(getState()).token) void accountFacade(call).logOut();
    return dispatch(wipe({phase: 'signedOut'}));
  };
