import {sendDeviceCode} from '@guiche/core/api/account';
import {freePort} from '@guiche/kit/testing/free-port';
import {createMailer} from '@guiche/kit/mail/mailer';
import {expect, test} from 'vitest';
import {newHandset} from '../accounts/testing/handset';
import {newPhone} from '../sync/testing/phone';
import {useRig} from '../sync/testing/use-rig';

const rig = await useRig();

test('codes that a dead mail server never sent use up no limit', async () => {
  const {context} = rig.server;
  const {mailer} = context;
  const {cpf, email} = await newPhone(rig);
  const handset = newHandset(rig);
  await handset.logIn(cpf);
  context.mailer = createMailer({
    url: `smtp://127.0.0.1:${await freePort()}`,
    from: 'guiche@example.com',
  });
  for (let taps = 0; taps < 6; taps += 1) {
    await expect(handset.call(sendDeviceCode, {})).rejects.toMatchObject({
      code: 'mail_unavailable',
    });
  }
  context.mailer = mailer;
  const before = rig.mailbox.list(email).length;
  await handset.call(sendDeviceCode, {});
  expect(rig.mailbox.list(email)).toHaveLength(before + 1);
});
