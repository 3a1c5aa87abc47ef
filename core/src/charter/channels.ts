import {fold} from '../text/fold';

export const CHANNEL_KINDS = [
  'web',
  'app',
  'counter',
  'phone',
  'email',
  'post',
  'other',
] as const;

export type ChannelKind = (typeof CHANNEL_KINDS)[number];

const SPELLINGS: [ChannelKind, RegExp][] = [
  ['email', /\be-?mail\b|correio eletronico/],
  ['app', /\b(app|aplicativo)\b/],
  ['web', /\b(web|site|internet|on-?line|portal|digital)\b/],
  ['counter', /\b(counter|presencial(mente)?|balcao|guiche)\b/],
  ['phone', /\b(phone|telefon\w+|fone)\b/],
  ['post', /\b(post|postal|correios?|carta)\b/],
];

/** The kind that a city's own word names, such as "Presencial" or "on-line". */
export function channelKindOf(name: string): ChannelKind {
  const folded = fold(name);
  return SPELLINGS.find(([, words]) => words.test(folded))?.[0] ?? 'other';
}

export const CHANNEL_NAMES: Record<ChannelKind, string> = {
  web: 'web',
  app: 'aplicativo',
  counter: 'presencial',
  phone: 'telefone',
  email: 'e-mail',
  post: 'postal',
  other: 'outro',
};
