import type {ServerInfo} from '@guiche/core/api/sync';
import {formatTaxId} from '@guiche/core/documents/tax-id';
import {WHAT_THE_CITY_KEEPS, when} from '../mail/announcements';
import {CODE_MINUTES} from '../mail/code-mail';
import {html, type Html} from '../pages/html';
import type {Page} from '../pages/layout';
import type {Receipt} from './deletion';

export const ASK_PATH = '/excluir-conta';
export const CONFIRM_PATH = '/excluir-conta/confirmar';

/** What the second form carries from the first. */
export interface Attempt {
  cpf: string;
  /** Plays the part of a device id: the code works only with it. */
  attempt: string;
}

interface Field {
  name: string;
  label: string;
  autocomplete: string;
  value?: string;
  error?: string;
}

function field({name, label, autocomplete, value, error}: Field): Html {
  const invalid = html`aria-invalid="true" aria-describedby="erro" autofocus`;
  return html`<label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${value}"
      inputmode="numeric"
      autocomplete="${autocomplete}"
      maxlength="40"
      required
      ${error && invalid} />
    ${error && html`<p id="erro" class="error" role="alert">${error}</p>`}`;
}

const cityKeeps = html`<p class="note">${WHAT_THE_CITY_KEEPS}</p>`;

export function askPage(
  {operatorName, privacyEmail}: ServerInfo,
  value?: string,
  error?: string,
): Page {
  return {
    title: 'Excluir conta',
    lead: `Apague sua conta do aplicativo Guichê, de ${operatorName}, mesmo sem o celular.`,
    body: html`<section class="card">
        <h2>O que é apagado</h2>
        <p>
          Seu cadastro, seus aparelhos e a nossa cópia dos seus débitos, guias,
          mensagens e demais registros. Leva alguns minutos e não pode ser
          desfeito. Se quiser uma cópia, baixe-a antes nos ajustes do
          aplicativo.
        </p>
        <p>
          Ficam o protocolo do pedido e, por seis meses, os registros de acesso
          que a lei exige.
        </p>
      </section>
      ${cityKeeps}
      <form class="card" method="post" action="${ASK_PATH}">
        <h2>Receba um código por e-mail</h2>
        ${field({name: 'cpf', label: 'CPF', autocomplete: 'off', value, error})}
        <button>Enviar código</button>
      </form>
      <p class="muted">
        Perdeu o acesso ao e-mail? Peça um código de recuperação no atendimento
        da prefeitura, ou escreva para
        <a href="mailto:${privacyEmail}">${privacyEmail}</a>.
      </p>`,
  };
}

export function confirmPage({cpf, attempt}: Attempt, error?: string): Page {
  const label = 'Código de 6 dígitos';
  return {
    title: 'Confirme a exclusão',
    body: html`<form class="card" method="post" action="${CONFIRM_PATH}">
        <p>
          Se o CPF ${formatTaxId(cpf)} tem uma conta, enviamos um código para o
          e-mail dela. Ele vale por ${CODE_MINUTES} minutos, só nesta página.
        </p>
        <input type="hidden" name="cpf" value="${cpf}" />
        <input type="hidden" name="attempt" value="${attempt}" />
        ${field({name: 'code', label, autocomplete: 'one-time-code', error})}
        <button class="danger">Excluir minha conta</button>
      </form>
      ${cityKeeps}
      <p>
        Não chegou? Veja a caixa de spam ou
        <a href="${ASK_PATH}">peça outro código</a>.
      </p>`,
  };
}

export function receiptPage({protocol, requestedAt}: Receipt): Page {
  return {
    title: 'Pedido recebido',
    body: html`<section class="card">
        <h2>Protocolo</h2>
        <p class="figure">${protocol}</p>
        <p>
          Sua conta foi encerrada em ${when(requestedAt)}. Os dados serão
          apagados em alguns minutos. O protocolo e a confirmação chegam por
          e-mail.
        </p>
      </section>
      ${cityKeeps}`,
  };
}
