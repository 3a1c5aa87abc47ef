import type {ChannelKind} from '@guiche/core/charter/channels';
import {channelKindOf} from '@guiche/core/charter/channels';
import {serviceInput, type CharterService} from '@guiche/core/charter/schema';
import {checked} from '../checked';
import type {Cell} from '../files/table';
import {readDeadline} from '../values/deadline';
import {
  oneOf,
  readCode,
  readParagraphs,
  readYesOrNo,
  textUpTo,
} from '../values/text';
import {asDay, layout, optional, required, type Values} from './columns';

function listSplitAt(separator: RegExp): (cell: Cell) => string[] {
  return cell =>
    readParagraphs(cell)
      .split(separator)
      .map(item => item.trim())
      .filter(Boolean);
}

const lines = listSplitAt(/[|\n]/);
const words = listSplitAt(/[|\n,;]/);

const columns = {
  id: required(cell => readCode(cell), 'Código do serviço'),
  title: required(textUpTo(300), 'Serviço', 'Nome do serviço', 'Título'),
  description: optional(readParagraphs, 'Descrição'),
  category: optional(textUpTo(100), 'Categoria'),
  department: optional(
    textUpTo(300),
    'Órgão responsável',
    'Órgão',
    'Secretaria',
  ),
  requirements: optional(lines, 'Requisitos', 'Documentos necessários'),
  steps: optional(lines, 'Etapas'),
  deadline: optional(readDeadline, 'Prazo'),
  channelNames: optional(words, 'Canais', 'Canal', 'Forma de prestação'),
  site: optional(textUpTo(1000), 'Site', 'Link'),
  address: optional(textUpTo(1000), 'Local de atendimento'),
  hours: optional(textUpTo(300), 'Horário de atendimento', 'Horário'),
  phone: optional(textUpTo(100), 'Telefone'),
  email: optional(textUpTo(254), 'E-mail'),
  free: optional(readYesOrNo, 'Gratuito'),
  fee: optional(readParagraphs, 'Taxa', 'Custo'),
  keywords: optional(words, 'Palavras-chave'),
  updatedOn: optional(asDay, 'Atualizado em', 'Última atualização'),
  action: optional(
    oneOf({second_copy: ['segunda via', '2ª via'], certificate: ['certidão']}),
    'Ação no aplicativo',
  ),
  feedbackChannel: optional(
    readParagraphs,
    'Canal de manifestação',
    'Ouvidoria',
  ),
  priority: optional(readParagraphs, 'Prioridades de atendimento'),
  waitTime: optional(readParagraphs, 'Tempo de espera'),
  communication: optional(readParagraphs, 'Comunicação com o usuário'),
  feedbackHandling: optional(readParagraphs, 'Tratamento das manifestações'),
  tracking: optional(readParagraphs, 'Acompanhamento'),
};

type ServiceValues = Values<typeof columns>;

function channelsOf(row: ServiceValues): {kind: ChannelKind}[] {
  const detailed = (
    [
      {kind: 'web', value: row.site},
      {kind: 'counter', value: row.address, hours: row.hours},
      {kind: 'phone', value: row.phone},
      {kind: 'email', value: row.email},
    ] as const
  ).filter(channel => channel.value || ('hours' in channel && channel.hours));
  const onlyNamed = (row.channelNames ?? [])
    .map(name => ({name, kind: channelKindOf(name)}))
    .filter(({kind}) => !detailed.some(channel => channel.kind === kind))
    .map(({name, kind}) => ({kind, label: kind === 'other' ? name : null}));
  return [...detailed, ...onlyNamed];
}

export const servicesLayout = layout(columns, (row): CharterService =>
  checked(serviceInput, {...row, channels: channelsOf(row)}),
);
