import {formatPhone} from '@guiche/core/documents/phone';
import type {CityProfile} from '@guiche/core/records/city';
import {i18n} from './i18n';
import {pt as fields} from './locales/fields/pt';
import {pt as problems} from './locales/problems/pt';

function isKeyOf<Texts extends object>(
  texts: Texts,
  code: string,
): code is keyof Texts & string {
  return Object.hasOwn(texts, code);
}

export function problemText(problem: {
  code: string;
  retryAfterSeconds?: number;
}): string {
  const {code, retryAfterSeconds} = problem;
  if (code === 'rate_limited' && retryAfterSeconds) {
    return i18n.t('waitMinutes', {count: Math.ceil(retryAfterSeconds / 60)});
  }
  const known = isKeyOf(problems, code) ? code : 'internal_error';
  return i18n.t(known, {ns: 'problems'});
}

export function withCityPhone(text: string, city?: CityProfile | null): string {
  const phone = city?.contacts.phone;
  if (!phone) return text;
  return `${text} ${i18n.t('callCity', {phone: formatPhone(phone)})}`;
}

/** A refusal that belongs beside a field may give its problem's code. */
export function fieldText(code: string): string {
  if (isKeyOf(fields, code)) return i18n.t(code, {ns: 'fields'});
  if (isKeyOf(problems, code)) return problemText({code});
  return i18n.t('invalid', {ns: 'fields'});
}
