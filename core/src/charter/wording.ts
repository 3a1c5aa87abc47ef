import type {ChannelKind} from './channels';
import type {Deadline, DeadlineUnit} from './deadline';
import type {CharterService, Commitments} from './schema';

/** The words that the app's Portuguese and the public pages share. */
export const CHARTER_WORDS = {
  notStated: 'Não informado',
  free: 'Gratuito',
  paid: 'Pago; valor não informado',
  deadline: {
    unknown: 'Não informado',
    immediate: 'Na hora',
    upTo: 'Até {max} {unit}',
    average: 'Em média {max} {unit}',
    between: 'De {min} a {max} {unit}',
  } satisfies Record<Deadline['kind'], string>,
  units: {
    minutes: {one: 'minuto', many: 'minutos'},
    hours: {one: 'hora', many: 'horas'},
    days: {one: 'dia', many: 'dias'},
    businessDays: {one: 'dia útil', many: 'dias úteis'},
    months: {one: 'mês', many: 'meses'},
  } satisfies Record<DeadlineUnit, object>,
  channels: {
    web: 'Pela internet',
    app: 'Por aplicativo',
    counter: 'Presencial',
    phone: 'Por telefone',
    email: 'Por e-mail',
    post: 'Pelo correio',
    other: 'Outro canal',
  } satisfies Record<ChannelKind, string>,
  commitments: {
    priority: 'Quem tem prioridade',
    waitTime: 'Tempo de espera',
    communication: 'Como a prefeitura fala com você',
    tracking: 'Como acompanhar',
    feedbackChannel: 'Onde reclamar ou elogiar',
    feedbackHandling: 'Como a prefeitura responde',
  } satisfies Record<keyof Commitments, string>,
};

export type CharterWords = typeof CHARTER_WORDS;

export const COMMITMENTS_SHOWN = Object.keys(
  CHARTER_WORDS.commitments,
) as (keyof Commitments)[];

export function deadlineText(
  deadline: Deadline,
  words: CharterWords = CHARTER_WORDS,
): string {
  const phrase = words.deadline[deadline.kind];
  if (!('max' in deadline)) return phrase;
  const {one, many} = words.units[deadline.unit];
  return phrase
    .replace('{min}', 'min' in deadline ? String(deadline.min) : '')
    .replace('{max}', String(deadline.max))
    .replace('{unit}', deadline.max === 1 ? one : many);
}

export function feeText(
  {fee, free}: CharterService,
  words: CharterWords = CHARTER_WORDS,
): string {
  if (fee) return fee;
  if (free === null) return words.notStated;
  return free ? words.free : words.paid;
}
