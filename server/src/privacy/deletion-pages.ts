import {randomUUID} from 'node:crypto';
import formBody from '@fastify/formbody';
import {codeField, cpfField} from '@guiche/core/contract/fields';
import {isRefusal} from '@guiche/core/contract/problem';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import * as z from 'zod';
import {mailCodeIfRegistered, redeemBlindCode} from '../accounts/blind-codes';
import type {CodeSlot} from '../accounts/codes';
import type {ServerContext} from '../context';
import {networkOf} from '../limits/asker';
import {sendPage, type Page} from '../pages/layout';
import {recordAccess} from './access-records';
import {deleteAccount} from './deletion';
import {
  ASK_PATH,
  askPage,
  CONFIRM_PATH,
  confirmPage,
  receiptPage,
  type Attempt,
} from './deletion-views';

const askForm = z.object({cpf: z.string()}).catch({cpf: ''});
const confirmForm = z.object({
  cpf: cpfField,
  attempt: z.uuid(),
  code: codeField.catch(''),
});

function slotOf(request: FastifyRequest, {cpf, attempt}: Attempt): CodeSlot {
  const asker = {network: networkOf(request), device: attempt, trusted: false};
  return {purpose: 'deletion', target: cpf, asker};
}

/** Sets the status, and says what to do next. */
function explain(error: unknown, reply: FastifyReply): string {
  if (!isRefusal(error)) {
    reply.code(500).log.error({err: error}, 'request failed');
    return 'Algo deu errado do nosso lado. Tente de novo em alguns minutos.';
  }
  const {status, retryAfterSeconds} = error.toProblem();
  reply.code(status);
  if (!retryAfterSeconds) return 'Código errado, já usado ou vencido.';
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait = minutes > 60 ? `${Math.ceil(minutes / 60)} h` : `${minutes} min`;
  return `Muitas tentativas. Tente de novo em ${wait}.`;
}

async function ask(
  context: ServerContext,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<Page> {
  const {info} = context.settings;
  const typed = askForm.parse(request.body).cpf;
  const cpf = cpfField.safeParse(typed).data;
  if (!cpf) {
    reply.code(400);
    return askPage(info, typed, 'CPF inválido. Confira os 11 dígitos.');
  }
  const attempt = {cpf, attempt: randomUUID()};
  try {
    await mailCodeIfRegistered(context, slotOf(request, attempt));
    return confirmPage(attempt);
  } catch (error) {
    return askPage(info, typed, explain(error, reply));
  }
}

async function confirm(
  context: ServerContext,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<Page> {
  const form = confirmForm.safeParse(request.body).data;
  if (!form) {
    reply.code(400);
    return askPage(context.settings.info, '', 'Informe o CPF de novo.');
  }
  try {
    const slot = slotOf(request, form);
    const {userId} = await redeemBlindCode(context, slot, form.code);
    await recordAccess(context, request, userId);
    return receiptPage(await deleteAccount(context, userId));
  } catch (error) {
    return confirmPage(form, explain(error, reply));
  }
}

/** Takes a scope of its own, so that the API never accepts a form. */
export async function serveDeletionPages(
  context: ServerContext,
  scope: FastifyInstance,
): Promise<void> {
  await scope.register(formBody);
  scope.get(ASK_PATH, (_, reply) =>
    sendPage(reply, askPage(context.settings.info)),
  );
  scope.post(ASK_PATH, async (request, reply) =>
    sendPage(reply, await ask(context, request, reply)),
  );
  scope.get(CONFIRM_PATH, (_, reply) => reply.redirect(ASK_PATH));
  scope.post(CONFIRM_PATH, async (request, reply) =>
    sendPage(reply, await confirm(context, request, reply)),
  );
}
