import * as api from '@guiche/core/api/account';
import type {Http, ServerContext} from '../context';
import {purgeRateCounts} from '../limits/limiter';
import {installMail} from '../mail/outbox';
import {purgeAccessRecords} from '../privacy/access-records';
import {installPrivacy} from '../privacy/install';
import {storePushToken} from './accounts';
import {bindWithCode, describeBinding, mailDeviceCode} from './binding';
import {
  changeOwnPassword,
  confirmEmailChange,
  mailEmailChangeCode,
  mailResetCode,
  resetWithCode,
} from './credentials';
import {changePrefs} from './prefs';
import {purgeLapsed} from './purge';
import {recoverWithCityCode, registerAccount} from './registration';
import {signIn, signOut} from './sign-in';

function serveEntry(context: ServerContext, {serve}: Http): void {
  serve(api.register, async ({request, body}) => ({
    token: await registerAccount(context, request, body),
  }));
  serve(api.recoverAccount, async ({request, body}) => ({
    token: await recoverWithCityCode(context, request, body),
  }));
  serve(api.logIn, ({request, body}) => signIn(context, request, body));
  serve(api.logOut, ({caller}) => signOut(context, caller));
  serve(api.sendResetCode, ({request, body}) =>
    mailResetCode(context, request, body.cpf),
  );
  serve(api.resetPassword, ({request, body}) =>
    resetWithCode(context, request, body),
  );
}

function serveDevice(context: ServerContext, {serve}: Http): void {
  serve(api.getBinding, ({caller}) => describeBinding(context, caller));
  serve(api.sendDeviceCode, ({request, caller}) =>
    mailDeviceCode(context, request, caller),
  );
  serve(api.bindDevice, async ({request, caller, body}) => ({
    token: await bindWithCode(context, request, caller, body),
  }));
  serve(api.setPushToken, ({caller: {userId, deviceId}, body}) =>
    storePushToken(context.db, userId, body.pushToken || null, deviceId),
  );
}

function serveSettings(context: ServerContext, {serve}: Http): void {
  serve(api.savePrefs, ({caller, body}) =>
    changePrefs(context.db, caller.userId, body),
  );
  serve(api.changePassword, ({caller, body}) =>
    changeOwnPassword(context, caller, body),
  );
  serve(api.sendEmailChangeCode, ({request, caller, body}) =>
    mailEmailChangeCode(context, request, caller, body),
  );
  serve(api.changeEmail, ({request, caller, body}) =>
    confirmEmailChange(context, request, caller, body.code),
  );
}

export async function installAccounts(
  context: ServerContext,
  http: Http,
): Promise<void> {
  serveEntry(context, http);
  serveDevice(context, http);
  serveSettings(context, http);
  installMail(context);
  await installPrivacy(context, http);
  context.jobs.schedule('purge-accounts', '*/10 * * * *', async () => {
    await purgeLapsed(context);
    await purgeRateCounts(context);
    await purgeAccessRecords(context);
  });
}
