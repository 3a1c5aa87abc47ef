import {cents, instant, typedText} from '@guiche/core/contract/fields';
import {decimalToCents} from '@guiche/core/money/cents';
import {checkInput} from '@guiche/kit/http/router';
import type {FastifyInstance} from 'fastify';
import * as z from 'zod';
import {authenticate} from '../cities/authenticate';
import type {PlatformContext} from '../context';
import {reportPayments, type PaymentReport} from './record';

/** The address to register with the bank, which may add `/pix` to it. */
export const WEBHOOK_PATH = '/webhooks/bank';
const MAX_WEBHOOK_BYTES = 1024 * 1024;

const amount = z.string().transform(decimalToCents).pipe(cents);
const refund = z.object({valor: amount, status: z.string()});

// Banco Central's API Pix. One of its own examples has a lone refund object.
const pix = z
  .object({
    endToEndId: z.string().regex(/^[A-Za-z0-9]{32}$/),
    txid: typedText(100).nullish(),
    valor: amount,
    horario: instant,
    devolucoes: z.union([z.array(refund), refund]).nullish(),
  })
  .transform((given): PaymentReport => ({
    id: given.endToEndId,
    source: 'pix',
    txid: given.txid,
    amountCents: given.valor,
    paidAt: new Date(given.horario),
    refundedCents: [given.devolucoes ?? []]
      .flat()
      .filter(({status}) => status === 'DEVOLVIDO')
      .reduce((total, {valor}) => total + valor, 0),
  }));

const looseBody = z.object({pix: z.array(z.unknown())});
const strictBody = z.object({pix: z.array(pix)});

export function installWebhook(
  context: PlatformContext,
  app: FastifyInstance,
): void {
  for (const url of [WEBHOOK_PATH, `${WEBHOOK_PATH}/pix`]) {
    app.post(url, {bodyLimit: MAX_WEBHOOK_BYTES}, async request => {
      const {city} = await authenticate(context.db, request, 'webhookKeyHash');
      // A damaged entry is refused, but only after the sound ones are taken.
      const given = checkInput(looseBody, request.body).pix;
      const sound = given.flatMap(entry => pix.safeParse(entry).data ?? []);
      await reportPayments(context, city.ibgeCode, sound);
      if (sound.length < given.length) {
        request.log.error({city: city.ibgeCode}, 'unreadable Pix report');
        checkInput(strictBody, request.body);
      }
      return {};
    });
  }
}
