import {MAX_QUERY_LENGTH} from '@guiche/core/api/charter';
import {charterPath} from '@guiche/core/charter/links';
import {ibgeCode} from '@guiche/core/contract/fields';
import {isRefusal, Refusal} from '@guiche/core/contract/problem';
import type {FastifyReply, FastifyRequest} from 'fastify';
import * as z from 'zod';
import type {Http, ServerContext} from '../../context';
import {html} from '../../pages/html';
import {sendPage, type Page} from '../../pages/layout';
import type {OpenCharter} from '../shelf';
import {listPage} from './list-page';
import {servicePage} from './service-page';

const address = z.object({ibgeCode, serviceId: z.string().optional()});

// A page answers a mangled address with the plain list rather than an error.
const listing = z.object({
  q: z
    .string()
    .trim()
    .overwrite(text => text.slice(0, MAX_QUERY_LENGTH))
    .catch(''),
  assunto: z.string().catch(''),
  pagina: z.coerce.number().int().min(1).catch(1),
});

function notice(
  title: string,
  text: string,
  link = '/',
  linkText = 'Abrir o Guichê',
): Page {
  return {
    title,
    body: html`<div class="card">
      <p>${text}</p>
      <a class="button" href="${link}">${linkText}</a>
    </div>`,
  };
}

const NO_CHARTER = notice(
  'Carta de Serviços não encontrada',
  'Este município ainda não publicou a sua carta no Guichê. Confira o endereço.',
);

const CITY_IS_DOWN = notice(
  'Carta de Serviços fora do ar',
  'O sistema da prefeitura não respondeu. Tente de novo em alguns minutos.',
);

const DEMO_NOTE = html`<p class="note">
  Demonstração: estes serviços são fictícios, e não vêm da prefeitura.
</p>`;

export function serveCharterPages(
  {settings}: ServerContext,
  {app}: Http,
  open: OpenCharter,
): void {
  async function pageFor(request: FastifyRequest): Promise<[number, Page]> {
    const params = address.safeParse(request.params);
    if (!params.success) throw new Refusal('not_found');
    const {ibgeCode, serviceId} = params.data;
    const edition = await open(ibgeCode);
    if (!serviceId) {
      return [
        200,
        await listPage(edition, {ibgeCode, ...listing.parse(request.query)}),
      ];
    }
    const service = edition.services.find(({id}) => id === serviceId);
    if (service) return [200, servicePage(ibgeCode, edition.charter, service)];
    const text = 'Ele pode ter mudado de nome ou deixado de existir.';
    return [
      404,
      notice(
        'Serviço não encontrado',
        text,
        charterPath(ibgeCode),
        'Ver todos os serviços',
      ),
    ];
  }

  async function answer(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const [status, page] = await pageFor(request).catch(
      (error): [number, Page] => {
        if (!isRefusal(error)) throw error;
        const isDown = isRefusal(
          error,
          'platform_unreachable',
          'platform_invalid',
        );
        return isDown ? [503, CITY_IS_DOWN] : [404, NO_CHARTER];
      },
    );
    const body = [settings.info.demo && status === 200 && DEMO_NOTE, page.body];
    return sendPage(reply.code(status), {...page, body});
  }

  app.get('/carta/:ibgeCode', answer);
  app.get('/carta/:ibgeCode/:serviceId', answer);
}
