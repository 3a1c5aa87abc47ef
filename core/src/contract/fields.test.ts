import {expect, test} from 'vitest';
import * as fields from './fields';

test.for([
  ['cpfField', ' 012.345.678-90 ', '01234567890'],
  ['phoneField', '+55 (11) 99999-0000', '+5511999990000'],
  ['emailField', ' Ana.Lima@Example.COM ', 'ana.lima@example.com'],
  ['nameField', "  Ana \u00a0d'Ávila ", "Ana d'Ávila"],
  ['codeField', ' ab12-cd 34 ', 'AB12CD34'],
  ['newPasswordField', ' spaces stay ', ' spaces stay '],
  ['day', '2028-02-29', '2028-02-29'],
  ['cents', 1999, 1999],
])('%s reads %j', ([field, typed, value]) => {
  expect(fields[field].parse(typed)).toBe(value);
});

test.for([
  ['cpfField', ' ', 'required'],
  ['cpfField', '1234567890', 'cpf_invalid'],
  ['cpfField', '000.000.000-00', 'cpf_invalid'],
  ['phoneField', '99999-0000', 'phone_invalid'],
  ['emailField', '', 'required'],
  ['emailField', 'ana@example', 'email_invalid'],
  ['nameField', 'Ana', 'name_incomplete'],
  ['nameField', 'Ana \0 Lima', 'invalid'],
  ['codeField', ' - ', 'required'],
  ['newPasswordField', 'short', 'password_short'],
])('%s refuses %j with %s', ([field, typed, message]) => {
  expect(fields[field].safeParse(typed).error.issues[0].message).toBe(message);
});

test.for([
  ['cpfField', 12_345_678_909],
  ['cents', 19.99],
  ['cents', '1999'],
  ['cents', -1],
  ['day', '2027-02-29'],
  ['day', '10/02/2027'],
  ['day', '2027-02-10T00:00:00Z'],
  ['instant', '2027-02-10T23:30:00'],
])('%s does not guess what %j means', ([field, value]) => {
  expect(fields[field].safeParse(value).success).toBe(false);
});
