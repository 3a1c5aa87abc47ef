import type {ServerInfo} from '@guiche/core/api/sync';
import {WHAT_THE_CITY_KEEPS} from '../mail/announcements';
import {html} from '../pages/html';
import type {Page} from '../pages/layout';

const HELD = [
  {
    what: 'CPF, nome, e-mail, telefone e senha',
    why: 'Identificam você e protegem a conta. Da senha guardamos só um resumo, que não permite recuperá-la.',
    until:
      'Até você excluir a conta. Um cadastro não confirmado é apagado depois de um dia.',
  },
  {
    what: 'Aparelhos e preferências de aviso',
    why: 'Garantem que só o seu aparelho abra a conta e receba os avisos que você escolheu.',
    until: 'Até você excluir a conta.',
  },
  {
    what: 'Cópia dos seus registros nas cidades vinculadas',
    why: 'Imóveis, empresas, débitos, guias, notas fiscais, processos, assinaturas, mensagens e certidões vêm da prefeitura, para você consultar e pagar.',
    until: 'Até você desvincular a cidade ou excluir a conta.',
  },
  {
    what: 'Registros de acesso: data, hora, IP e porta',
    why: 'O Marco Civil da Internet (Lei 12.965/2014, art. 15) manda guardá-los. Ficam separados da conta.',
    until:
      'Por seis meses, mesmo após a exclusão, ou mais se uma autoridade exigir.',
  },
  {
    what: 'Protocolo de exclusão',
    why: 'Prova que o pedido foi atendido. Tem só as datas e um número aleatório, sem CPF nem nome.',
    until: 'Sem prazo.',
  },
];

export function privacyPage({operatorName, privacyEmail}: ServerInfo): Page {
  const held = HELD.map(
    ({what, why, until}) =>
      html`<h3>${what}</h3>
        <p>${why}</p>
        <p class="muted">${until}</p>`,
  );
  return {
    title: 'Privacidade',
    lead: 'O que o Guichê guarda sobre você, por que e por quanto tempo.',
    body: html`<section class="card">
        <h2>O que guardamos</h2>
        ${held}
      </section>
      <section class="card">
        <h2>Quem recebe</h2>
        <p>
          A prefeitura que você vincula recebe seu CPF, para achar seu cadastro,
          e os seus atos: guias emitidas, certidões pedidas, assinaturas,
          leitura de mensagens e o pedido de exclusão.
        </p>
        <p>
          Nosso serviço de e-mail recebe seu endereço para entregar códigos e
          avisos. Relatórios de falha do aplicativo não levam dados pessoais.
          Não vendemos dados nem mostramos anúncios.
        </p>
      </section>
      <section class="card">
        <h2>Seus direitos</h2>
        <p>
          A Lei Geral de Proteção de Dados (Lei 13.709/2018) garante que você
          veja, corrija, leve e exclua seus dados, sem custo. Nos ajustes do
          aplicativo você baixa tudo o que guardamos, troca o e-mail e pede a
          exclusão. Para corrigir um dado fiscal, procure a prefeitura.
        </p>
        <p>${WHAT_THE_CITY_KEEPS}</p>
        <a class="button" href="/excluir-conta">Excluir minha conta</a>
      </section>
      <section class="card">
        <h2>Com quem falar</h2>
        <p>
          Este serviço é mantido por ${operatorName}. Escreva para o encarregado
          de dados: <a href="mailto:${privacyEmail}">${privacyEmail}</a>.
        </p>
      </section>`,
  };
}
