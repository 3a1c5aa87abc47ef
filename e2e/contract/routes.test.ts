import {randomUUID} from 'node:crypto';
import {generateCpf} from '@brazilian-utils/brazilian-utils/generate-cpf';
import * as account from '@guiche/core/api/account';
import {listRoutes} from '@guiche/core/api/lists';
import * as cities from '@guiche/core/api/municipalities';
import * as papers from '@guiche/core/api/papers';
import * as slips from '@guiche/core/api/slips';
import {createSocketTicket, sync} from '@guiche/core/api/sync';
import {CAMPINAS} from '@guiche/server/sync/testing/rig';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {bind, installOn, linkedCitizen, startFake, startReal} from './subjects';

const refusal = code => ({code});

describe.each([
  ['the fake', startFake],
  ['the real server', startReal],
])('%s', (_, start) => {
  let subject;
  beforeAll(async () => {
    subject = await start();
  });
  afterAll(() => subject.close());

  test('names refused fields, and refuses strangers', async () => {
    const {call} = installOn(subject);
    const logIn = cpf =>
      call(account.logIn, {body: {cpf, password: 'qualquer'}});
    await expect(logIn('123')).rejects.toMatchObject({
      code: 'invalid_request',
      fields: {cpf: 'cpf_invalid'},
    });
    await expect(logIn(generateCpf())).rejects.toMatchObject(
      refusal('wrong_credentials'),
    );
    await expect(call(sync, {query: {}})).rejects.toMatchObject(
      refusal('unauthenticated'),
    );
  });

  test('serves one device at a time', async () => {
    const {call, person} = await linkedCitizen(subject);
    const second = installOn(subject);
    const signedIn = await second.call(account.logIn, {body: person});
    expect(signedIn.deviceBound).toBe(false);
    second.use(signedIn);
    await expect(second.call(sync, {query: {}})).rejects.toMatchObject(
      refusal('device_inactive'),
    );
    await bind(subject, second, person.email);
    expect((await second.call(sync, {query: {}})).snapshot.links).toHaveLength(
      1,
    );
    await expect(call(sync, {query: {}})).rejects.toMatchObject(
      refusal('device_inactive'),
    );
  });

  test('sends a snapshot only when something changed', async () => {
    const {call} = await linkedCitizen(subject);
    const since = ({stamp}) => call(sync, {query: {stamp}});
    let last = await since({});
    await expect
      .poll(async () => (last = await since(last)).snapshot)
      .toBeNull();
    await call(account.savePrefs, {body: {alertLeadDays: 7}});
    expect((await since(last)).snapshot.prefs).toMatchObject({
      alertLeadDays: 7,
      notifyDebts: true,
    });
  });

  test('finds, stars and unlinks cities', async () => {
    const {call, link} = await linkedCitizen(subject);
    const {items} = await call(cities.searchMunicipalities, {
      query: {q: 'campinas'},
    });
    expect(items[0]).toMatchObject({id: CAMPINAS, available: true});
    await expect(
      call(cities.createLink, {body: {municipalityId: '3550308'}}),
    ).rejects.toMatchObject(refusal('municipality_unavailable'));
    const params = {id: link.id};
    const starred = await call(cities.updateLink, {
      params,
      body: {favorite: true},
    });
    expect(starred.favorite).toBe(true);
    await call(cities.deleteLink, {params});
    expect((await call(listRoutes.debts, {query: {}})).items).toEqual([]);
  });

  test('pages debts by due date', async () => {
    const {call, debts} = await linkedCitizen(subject);
    const dates = debts.map(debt => debt.dueDate);
    expect(dates).toEqual([...dates].sort());
    const first = await call(listRoutes.debts, {query: {limit: 2}});
    const rest = await call(listRoutes.debts, {
      query: {cursor: first.nextCursor},
    });
    expect([...first.items, ...rest.items]).toEqual(debts);
    expect([rest.items.length, rest.nextCursor]).toEqual([1, null]);
  });

  test('keeps one live slip for a debt', async () => {
    const {call, debts} = await linkedCitizen(subject);
    const [, one, other] = debts;
    const issue = (chosen, replace = false) =>
      call(slips.issueSlip, {
        body: {debtIds: chosen.map(({id}) => id), replace},
      });
    const slip = await issue([one, other]);
    const params = {id: slip.id};
    expect(slip.amountCents).toBe(one.amountCents + other.amountCents);
    expect(slip.barcodeLine).toMatch(/^8\d{47}$/);
    expect((await issue([other, one])).id).toBe(slip.id);
    const {bytes} = await call(slips.getSlipPdf, {params});
    expect(Buffer.from(bytes).toString('latin1')).toMatch(/^%PDF-/);
    await expect(call(slips.getSlipReceipt, {params})).rejects.toMatchObject(
      refusal('not_paid'),
    );
    await expect(issue([one])).rejects.toMatchObject({
      code: 'slip_overlap',
      slipIds: [slip.id],
    });
    await issue([one], true);
    expect(await call(slips.getSlip, {params})).toMatchObject({
      state: 'expired',
      retiredBy: 'replaced',
    });
    await expect(
      call(slips.getSlip, {params: {id: randomUUID()}}),
    ).rejects.toMatchObject(refusal('not_found'));
  });

  test('refuses a clearance for an overdue debt', async () => {
    const {call, debts} = await linkedCitizen(subject);
    const [{id, relationshipId}] = debts;
    const body = {relationshipId, type: 'clearance'};
    expect(await call(papers.requestCertificate, {body})).toMatchObject({
      state: 'refused',
      blockingDebtIds: [id],
      pdfUrl: null,
    });
  });

  test('announces a change on the socket, whose ticket works once', async () => {
    const {call, debts, link} = await linkedCitizen(subject);
    const {ticket} = await call(createSocketTicket, {});
    const listen = async () => {
      const heard = [];
      onTestFinished(
        await subject.dial(ticket, {
          onOpen: () => heard.push('open'),
          onEvent: (name, payload) => heard.push([name, payload]),
          onClose: () => heard.push('closed'),
        }),
      );
      return heard;
    };
    const heard = await listen();
    await expect.poll(() => heard).toContain('open');
    await call(slips.issueSlip, {body: {debtIds: [debts[1].id]}});
    await expect
      .poll(() => heard)
      .toContainEqual(['changed', {linkId: link.id, collection: 'slips'}]);
    const again = await listen();
    await expect.poll(() => again).toEqual(['closed']);
  });

  test('deletes an account only with its password', async () => {
    const {call, person} = await linkedCitizen(subject);
    await expect(
      call(account.requestDeletion, {body: {password: 'outra'}}),
    ).rejects.toMatchObject(refusal('wrong_password'));
    await call(account.requestDeletion, {body: person});
    await expect(call(sync, {query: {}})).rejects.toMatchObject(
      refusal('unauthenticated'),
    );
  });
});
