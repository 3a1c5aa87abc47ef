import * as api from '@guiche/core/api/papers';
import {listNotifications} from '@guiche/core/api/sync';
import {CITY_SERVICES} from '@guiche/core/records/city';
import {sha256Hex} from '@guiche/kit/secrets';
import {updateCity} from '@guiche/platform/cities/store';
import {describe, expect, test} from 'vitest';
import {heldLink} from '../links/held';
import {pullRecords} from '../sync/pull';
import {newPhone, PASSWORD} from '../sync/testing/phone';
import {ACRE} from '../sync/testing/rig';
import {useRig} from '../sync/testing/use-rig';
import {exportRecords} from './export';

const rig = await useRig();
const {context} = rig.server;
const PDF = Buffer.from('%PDF-1.4 documento fictício');
const documentSha256 = sha256Hex(PDF);
const refused = (call, code) => expect(call).rejects.toMatchObject({code});

async function withPapers(options?) {
  const phone = await newPhone(rig, options);
  const [id, document, at] = [
    phone.id('paper'),
    phone.cpf,
    '2027-01-19T12:00:00Z',
  ];
  const parties = {
    issuerDoc: document,
    issuerName: 'A',
    takerDoc: document,
    takerName: 'B',
  };
  await rig.write({
    files: [{id, name: 'a.pdf', bytes: PDF}],
    invoices: [
      {
        id,
        ...parties,
        number: '7',
        issuedAt: '2027-01-02',
        amountCents: 1,
        fileId: id,
      },
    ],
    signatures: [
      {
        id,
        document,
        title: 'Termo',
        fileId: id,
        requestedAt: at,
        expiresAt: '2027-01-25T00:00:00Z',
      },
    ],
    messages: [
      {
        id,
        document,
        subject: 'Aviso',
        body: 'SIGILO',
        sentAt: at,
        attachments: [{name: 'SIGILO.pdf', fileId: id}],
      },
    ],
  });
  const held = await heldLink(context, (await phone.link()).id);
  await rig.settled();
  const first = async collection => ({
    id: (await phone.list(collection))[0].id,
  });
  const request = await first('signatures');
  return {
    ...phone,
    held,
    request,
    message: await first('messages'),
    invoice: await first('invoices'),
    clearance: {
      body: {
        relationshipId: (await first('relationships')).id,
        type: 'clearance',
      },
    },
    challenge: async (body = {}) =>
      (await phone.call(api.startSignature, {params: request, body})).challenge,
    sign: (challenge, more = {}) =>
      phone.call(api.decideSignature, {
        body: {
          ...request,
          decision: 'sign',
          challenge,
          documentSha256,
          ...more,
        },
      }),
    decline: reason =>
      phone.call(api.decideSignature, {
        body: {...request, decision: 'decline', reason},
      }),
  };
}

test('files and acts are only for their owner', async () => {
  const [owner, stranger] = [await withPapers(), await withPapers()];
  await owner.call(api.readMessage, {params: owner.message});
  const {id} = await owner.call(api.requestCertificate, owner.clearance);
  for (const [route, params] of [
    [api.getInvoicePdf, owner.invoice],
    [api.getSignatureDocument, owner.request],
    [api.getAttachment, {...owner.message, index: 0}],
    [api.getCertificatePdf, {id}],
  ]) {
    const file = await owner.call(route, {params});
    expect(Buffer.from(file.bytes).toString()).toMatch(/^%PDF-/);
    await refused(stranger.call(route, {params}), 'not_found');
  }
  await refused(
    stranger.call(api.readMessage, {params: owner.message}),
    'not_found',
  );
  await refused(
    stranger.call(api.requestCertificate, owner.clearance),
    'not_found',
  );
  await refused(
    stranger.sign(await stranger.challenge(), owner.request),
    'not_found',
  );
  rig.relay.answer(/files/, 200, '<html>');
  await refused(
    owner.call(api.getInvoicePdf, {params: owner.invoice}),
    'platform_invalid',
  );
});

describe('the inbox', () => {
  const receipts = ({held}) =>
    rig.platform.context.database.query(
      "select at from notices where kind = 'read_receipt' and person_id = $1",
      [held.personId],
    );

  test('nothing shows an unopened message, or sends its receipt', async () => {
    const phone = await withPapers();
    const shown = JSON.stringify([
      await phone.list('messages'),
      await phone.call(listNotifications, {query: {}}),
      await exportRecords(context, phone.held.userId),
    ]);
    expect(shown).toContain('Aviso');
    expect(shown).not.toContain('SIGILO');
    await refused(
      phone.call(api.getAttachment, {params: {...phone.message, index: 0}}),
      'not_found',
    );
    await expect.poll(() => rig.count('notices')).toBe(0);
    expect(await receipts(phone)).toEqual([]);
  });

  test('many openings send one receipt, which outlasts an outage and a refresh', async () => {
    const phone = await withPapers();
    rig.relay.answer(/notices/, 503, {});
    const open = () => phone.call(api.readMessage, {params: phone.message});
    const opened = await Promise.all([open(), open(), open()]);
    const [{readAt}] = opened;
    expect(opened).toMatchObject(Array(3).fill({readAt, body: 'SIGILO'}));
    await pullRecords(context, phone.held, 'messages', null);
    expect(await phone.list('messages')).toMatchObject([
      {readAt, body: 'SIGILO'},
    ]);
    rig.relay.loseAnswers(/notices/);
    await expect.poll(() => receipts(phone)).toHaveLength(1);
    rig.relay.behave();
    await expect.poll(() => rig.count('notices')).toBe(0);
    expect(await receipts(phone)).toEqual([{at: new Date(readAt)}]);
  });
});

describe('signatures', () => {
  test('need a fresh challenge of their own and the document shown', async () => {
    const [phone, other] = [await withPapers(), await withPapers()];
    const stale = await phone.challenge();
    rig.clock.advance(60_000);
    const extended = stale.replace(/^\d+/, String(+rig.clock() + 50_000));
    for (const bad of [stale, extended, 'x', await other.challenge()]) {
      await refused(phone.sign(bad), 'challenge_invalid');
    }
    const fresh = await phone.challenge();
    await refused(
      phone.sign(fresh, {documentSha256: sha256Hex('x')}),
      'document_changed',
    );
    expect(await phone.sign(fresh)).toMatchObject({
      state: 'signed',
      actedAt: expect.any(String),
    });
    await refused(phone.decline('Não'), 'already_decided');
  });

  test('a browser gives the password', async () => {
    const phone = await withPapers({platform: 'web'});
    await refused(phone.challenge(), 'invalid_request');
    await refused(phone.challenge({password: 'outra senha'}), 'wrong_password');
    const signed = await phone.sign(
      await phone.challenge({password: PASSWORD}),
    );
    expect(signed.state).toBe('signed');
  });

  test('are signed only once the platform has it, and only once', async () => {
    const phone = await withPapers();
    const challenge = await phone.challenge();
    rig.relay.answer(/decision/, 500, {});
    await refused(phone.sign(challenge), 'platform_unreachable');
    expect(await phone.list('signatures')).toMatchObject([{state: 'pending'}]);
    rig.relay.hold(/changes/, Infinity);
    rig.relay.loseAnswers(/decision/);
    await refused(phone.sign(challenge), 'platform_unreachable');
    const signedBy = rig.clock();
    rig.relay.tamper(/decision/, answer => answer);
    rig.clock.advance(5000);
    const signed = await phone.sign(challenge);
    expect(+new Date(signed.actedAt)).toBeLessThanOrEqual(+signedBy);
    expect(await phone.sign(challenge)).toEqual(signed);
  });

  test('expire by the clock, and are declined only with a reason', async () => {
    const [late, phone] = [await withPapers(), await withPapers()];
    await refused(phone.decline('  '), 'invalid_request');
    expect(await phone.decline('Valor errado')).toMatchObject({
      state: 'declined',
      declineReason: 'Valor errado',
    });
    rig.clock.set('2027-01-25T00:00:00Z');
    expect(await late.list('signatures')).toMatchObject([{state: 'expired'}]);
    await refused(late.challenge(), 'request_expired');
  });
});

describe('certificates', () => {
  test('a retry with the same key is the same certificate', async () => {
    const phone = await withPapers();
    const ask = key =>
      phone.call(api.requestCertificate, phone.clearance, {
        'idempotency-key': key,
      });
    rig.relay.loseAnswers(/POST .*certificates/);
    await refused(ask('one'), 'platform_unreachable');
    rig.relay.behave();
    expect(await ask('one')).toEqual(await ask('one'));
    await ask('two');
    await rig.settled();
    expect(await phone.list('certificates')).toHaveLength(2);
  });

  test("a refusal names the overdue debt by the server's id", async () => {
    const phone = await withPapers();
    await rig.write({
      debts: [phone.debt('late', {dueDate: '2027-01-05'}), phone.debt('next')],
    });
    await rig.settled();
    const [late] = await phone.list('debts');
    expect(
      await phone.call(api.requestCertificate, phone.clearance),
    ).toMatchObject({
      state: 'refused',
      blockingDebtIds: [late.id],
      pdfUrl: null,
    });
  });

  test('a service that the city stops offering says so, and can return', async () => {
    const phone = await withPapers();
    const offer = services =>
      updateCity(rig.platform.context, ACRE, {settings: {services}});
    await offer(['debts']);
    await expect.poll(() => phone.list('invoices')).toEqual([]);
    await refused(
      phone.call(api.requestCertificate, phone.clearance),
      'service_not_offered',
    );
    await offer([...CITY_SERVICES]);
    await expect
      .poll(() => phone.list('invoices'))
      .toMatchObject([phone.invoice]);
  });
});
