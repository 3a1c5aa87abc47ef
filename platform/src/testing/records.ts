import type {CitySettingsInput} from '../cities/settings';
import type {RegisterBatch, RegisterInput} from '../register/records';

// Fictitious people, and codes that no bank could pay.

export const ANA = '52998224725';
export const BRUNO = '11144477735';
export const CARLA = '01234567890';
export const BAKERY = '12ABC34501DE35';

export const RIO_BRANCO: CitySettingsInput = {
  name: 'Rio Branco',
  timeZone: 'America/Rio_Branco',
  pixKey: 'tributos@example.com',
  issuerCode: '0000',
};

/** Ana and Bruno share the house, Ana represents the bakery, Carla has a flat. */
export const NEIGHBOURS = {
  people: [
    {document: ANA, name: 'Ana Fictícia', email: 'ana@example.com'},
    {document: BRUNO, name: 'Bruno Fictício', email: 'escritorio@example.com'},
    {document: CARLA, name: 'Carla Fictícia', email: 'Escritorio@example.com'},
    {document: BAKERY, name: 'Padaria Fictícia', email: 'ana@example.com'},
  ],
  representations: [{cpf: ANA, cnpj: BAKERY}],
  relationships: [
    {id: 'house', kind: 'property' as const, owners: [ANA, BRUNO]},
    {id: 'bakery', kind: 'business' as const, owners: [BAKERY]},
    {id: 'flat', kind: 'property' as const, owners: [CARLA]},
  ].map((row, index) => ({...row, registration: `00${index}`, label: row.id})),
} satisfies RegisterBatch;

export function aDebt(
  id: string,
  fields: Partial<RegisterInput<'debts'>> = {},
): RegisterInput<'debts'> {
  return {
    id,
    relationshipId: 'house',
    taxType: 'IPTU',
    description: `IPTU ${id}`,
    amountCents: 1999,
    dueDate: '2027-02-10',
    ...fields,
  };
}
