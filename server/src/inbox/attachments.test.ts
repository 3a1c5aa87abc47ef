import {readMessage} from '@guiche/core/api/papers';
import {expect, test} from 'vitest';
import {newHandset} from '../accounts/testing/handset';
import {newPhone} from '../sync/testing/phone';
import {useRig} from '../sync/testing/use-rig';

const rig = await useRig();
const bytes = Buffer.from([0x89, 0, 0xff, 0x0d, 0x0a]);

test.each([
  ['Planta do imóvel', 'image/png', 'Planta do imóvel.png'],
  ['Ofício n. 12.2027', 'application/pdf', 'Ofício n. 12.2027.pdf'],
  ['FOTO.JPEG', 'image/jpeg', 'FOTO.JPEG'],
  ['planta.dwg', 'application/octet-stream', 'planta.dwg'],
  ['../aviso', 'text/html', '.._aviso.html'],
])('"%s", of type %s, downloads whole as "%s"', async (name, type, saved) => {
  const phone = await newPhone(rig);
  const id = phone.id('annex');
  const message = {id, document: phone.cpf, subject: 'Aviso', body: ''};
  const attachments = [{name, fileId: id}];
  await rig.write({
    files: [{id, name, contentType: type, bytes}],
    messages: [{...message, attachments, sentAt: '2027-01-10T12:00:00Z'}],
  });
  await phone.link();
  await expect.poll(() => phone.list('messages')).toHaveLength(1);
  const [params] = await phone.list('messages');
  const {call, headers, logIn, bind} = newHandset(rig);
  await logIn(phone.cpf);
  await bind(phone.email);
  const [{url}] = (await call(readMessage, {params})).attachments;
  const answer = await fetch(rig.server.origin + url, {headers});
  expect(Buffer.from(await answer.arrayBuffer())).toEqual(bytes);
  expect(Object.fromEntries(answer.headers)).toMatchObject({
    'content-type': type,
    'content-disposition': `attachment; filename*=UTF-8''${encodeURIComponent(saved)}`,
    'x-content-type-options': 'nosniff',
  });
});
