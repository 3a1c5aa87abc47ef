import {digitsOf} from '../text/fold';

const AREA_CODE =
  /^(1[1-9]|2[12478]|3[1-578]|4[1-9]|5[13-5]|6[1-9]|7[13-579]|8[1-9]|9[1-9])/;
const SUBSCRIBER = /^(9\d{8}|[2-5]\d{7})$/;

/** A Brazilian phone as `+5511999990000`, or null. */
export function readPhone(typed: string): string | null {
  if (/[a-z]/i.test(typed)) return null;
  const digits = digitsOf(typed).replace(/^0+/, '');
  const saysCountry = typed.includes('+');
  if (saysCountry && !digits.startsWith('55')) return null;
  // 55 is also an area code, so length decides when there is no plus sign.
  const hasCountry = saysCountry || /^55\d{10,}$/.test(digits);
  const national = hasCountry ? digits.slice(2).replace(/^0/, '') : digits;
  const valid = AREA_CODE.test(national) && SUBSCRIBER.test(national.slice(2));
  return valid ? `+55${national}` : null;
}

export function formatPhone(phone: string): string {
  return phone.replace(/^\+55(\d{2})(\d{4,5})(\d{4})$/, '($1) $2-$3');
}
