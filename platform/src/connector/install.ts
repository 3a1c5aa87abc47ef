import * as routes from '@guiche/core/connector/routes';
import {Refusal} from '@guiche/core/contract/problem';
import {dayIn} from '@guiche/core/dates/day';
import {COLLECTIONS, type Collection} from '@guiche/core/records/collections';
import {listCertificates} from '../certificates/list';
import {certify} from '../certificates/request';
import {profileOf} from '../cities/profile';
import type {City} from '../cities/tables';
import {writeCity} from '../cities/write';
import type {PlatformContext, PlatformHttp} from '../context';
import {readChanges} from '../feed/read';
import {take} from '../notices/take';
import {decide} from '../papers/decide';
import {readFile} from '../papers/files';
import * as papers from '../papers/lists';
import {spendCode} from '../people/codes';
import {lookUp} from '../people/lookup';
import {viewerOf} from '../people/viewer';
import * as register from '../register/lists';
import {issue, withdraw} from '../slips/issue';
import {listSlips} from '../slips/list';
import {actFor} from './acting';
import type {Lister, Reading} from './reading';

const LISTERS: {[C in Collection]: Lister<C>} = {
  relationships: register.listRelationships,
  debts: register.listDebts,
  offers: register.listOffers,
  slips: listSlips,
  invoices: papers.listInvoices,
  processes: papers.listProcesses,
  signatures: papers.listSignatures,
  messages: papers.listMessages,
  certificates: listCertificates,
};

async function readingOf(
  {db, clock}: PlatformContext,
  city: City,
  personId: string,
): Promise<Reading> {
  const viewer = await viewerOf(db, city.ibgeCode, personId);
  return {db, viewer, today: dayIn(city.settings.timeZone, clock())};
}

function serveReads(context: PlatformContext, {serve}: PlatformHttp): void {
  serve(routes.getCity, async ({caller}) => ({
    ...profileOf(caller),
    ibgeCode: caller.ibgeCode,
    available: caller.available,
  }));
  serve(routes.lookUpPerson, ({caller, body}) => {
    if (!caller.available) throw new Refusal('municipality_unavailable');
    return lookUp(context.db, caller.ibgeCode, body.cpf);
  });
  for (const collection of COLLECTIONS) {
    serve(routes.listRecords[collection], async ({caller, params, query}) => {
      const reading = await readingOf(context, caller, params.personId);
      const oneMore = {...query, limit: query.limit + 1};
      const found = await LISTERS[collection](reading, oneMore);
      const items = found.slice(0, query.limit);
      const last = found.length > items.length ? items.at(-1) : undefined;
      return {items, nextCursor: last?.id ?? null} as never;
    });
  }
  serve(routes.getFile, async ({caller, params}) =>
    readFile(await readingOf(context, caller, params.personId), params.id),
  );
  serve(routes.listChanges, ({caller, query}) =>
    readChanges(context, caller.ibgeCode, query),
  );
}

function serveWrites(context: PlatformContext, {serve}: PlatformHttp): void {
  serve(routes.redeemCode, async ({caller, params, body}) => {
    const {viewer} = await readingOf(context, caller, params.personId);
    await spendCode(context, caller, viewer.personId, body);
  });
  serve(routes.issueSlip, ({caller, params, body}) =>
    actFor(context, caller, params.personId, acting => issue(acting, body)),
  );
  serve(routes.withdrawSlip, ({caller, params: {personId, id}}) =>
    actFor(context, caller, personId, acting => withdraw(acting, id)),
  );
  serve(routes.requestCertificate, ({caller, params, body}) =>
    actFor(context, caller, params.personId, acting => certify(acting, body)),
  );
  serve(routes.decideSignature, ({caller, params: {personId, id}, body}) =>
    actFor(context, caller, personId, acting => decide(acting, id, body)),
  );
  serve(routes.takeNotice, ({caller, body}) =>
    writeCity(context, caller.ibgeCode, write => take(write, body)),
  );
}

export function installConnector(
  context: PlatformContext,
  http: PlatformHttp,
): void {
  serveReads(context, http);
  serveWrites(context, http);
}
