import type {CityCharter} from '@guiche/core/api/charter';
import {charterPath} from '@guiche/core/charter/links';
import type {CharterService} from '@guiche/core/charter/schema';
import {
  CHARTER_WORDS,
  COMMITMENTS_SHOWN,
  deadlineText,
  feeText,
} from '@guiche/core/charter/wording';
import {html, type Content, type Html} from '../../pages/html';
import type {Page} from '../../pages/layout';
import {
  card,
  channelList,
  CHARTER_STYLES,
  cityName,
  richText,
  updatedNote,
} from './parts';

const NOT_STATED = html`<p class="muted">${CHARTER_WORDS.notStated}</p>`;

function fact(name: string, value: Content): Html {
  return html`<dt>${name}</dt>
    <dd>${value}</dd>`;
}

function itemsOf(texts: string[]): Content {
  return texts.map(text => html`<li>${richText(text)}</li>`);
}

function summary(service: CharterService): Html {
  const facts = [
    fact('Prazo', deadlineText(service.deadline)),
    fact('Custo', richText(feeText(service))),
    service.department && fact('Órgão responsável', service.department),
    service.category && fact('Assunto', service.category),
  ];
  return card('O que é', [
    service.description ? richText(service.description) : NOT_STATED,
    html`<dl>${facts}</dl>`,
  ]);
}

function commitments(service: CharterService): Html {
  const facts = COMMITMENTS_SHOWN.map(name => {
    const text = service[name];
    return fact(
      CHARTER_WORDS.commitments[name],
      text ? richText(text) : NOT_STATED,
    );
  });
  return card('Seus direitos no atendimento', html`<dl>${facts}</dl>`);
}

export function servicePage(
  ibgeCode: string,
  charter: CityCharter,
  service: CharterService,
): Page {
  const {requirements, steps, channels} = service;
  return {
    title: service.title,
    lead: `Carta de Serviços de ${cityName(charter)}`,
    head: CHARTER_STYLES,
    body: [
      html`<nav aria-label="Carta de Serviços">
        <a href="${charterPath(ibgeCode)}">Todos os serviços</a>
      </nav>`,
      summary(service),
      card(
        'Documentos e requisitos',
        requirements.length > 0
          ? html`<ul>
              ${itemsOf(requirements)}
            </ul>`
          : NOT_STATED,
      ),
      card(
        'Passo a passo',
        steps.length > 0
          ? html`<ol>
              ${itemsOf(steps)}
            </ol>`
          : NOT_STATED,
      ),
      card(
        'Onde pedir',
        channels.length > 0 ? channelList(channels, charter) : NOT_STATED,
      ),
      commitments(service),
      updatedNote(service.updatedOn),
    ],
  };
}
