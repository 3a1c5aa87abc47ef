import type {Records} from '../intake';
import {readDocument} from '../values/document';
import {oneOf, readCode, readEmail, textUpTo} from '../values/text';
import {asCell, layout, optional, required} from './columns';

/** Stands for an e-mail that the file does not mention, so none is erased. */
export const EMAIL_NOT_GIVEN = '';

const taxpayer = {
  document: required(
    asCell,
    ...(['CPF/CNPJ', 'CPF ou CNPJ', 'CNPJ/CPF', 'CPF', 'CNPJ'] as const),
    ...['Documento', 'CPF/CNPJ do contribuinte', 'CPF/CNPJ do proprietário'],
  ),
  personType: optional(
    oneOf({
      person: ['física', 'F', 'PF', 'pessoa física', 'CPF'],
      company: ['jurídica', 'J', 'PJ', 'pessoa jurídica', 'CNPJ'],
    }),
    'Tipo de pessoa',
    'Pessoa',
  ),
};

/** A relationship goes by its registration, unless the city gives it a code. */
export const relationshipKey = {
  registration: required(
    cell => readCode(cell),
    ...(['Inscrição', 'Inscrição imobiliária', 'Inscrição municipal'] as const),
    ...['Número do contribuinte', 'Número da inscrição'],
  ),
  relationshipId: optional(cell => readCode(cell), 'Código do cadastro'),
};

export const peopleLayout = layout(
  {
    ...taxpayer,
    name: required(
      textUpTo(500),
      ...(['Nome', 'Nome do contribuinte', 'Contribuinte'] as const),
      ...['Razão social', 'Nome/Razão social', 'Nome completo'],
    ),
    email: optional(readEmail, 'E-mail', 'Correio eletrônico'),
  },
  ({document, personType, name, email}): Records['people'] => ({
    document: readDocument(document, personType, 'document'),
    name,
    email: email === undefined ? EMAIL_NOT_GIVEN : email,
  }),
);

export const representationsLayout = layout(
  {
    cpf: required(
      cell => readDocument(cell, 'person'),
      'CPF do representante',
      'Representante',
    ),
    cnpj: required(
      cell => readDocument(cell, 'company'),
      'CNPJ representado',
      'CNPJ da empresa',
      'Representado',
    ),
  },
  ({cpf, cnpj}): Records['representations'] => ({cpf, cnpj, withdrawn: false}),
);

export const relationshipsLayout = layout(
  {
    ...relationshipKey,
    kind: required(
      oneOf({
        property: ['imóvel', 'imobiliário'],
        business: ['empresa', 'mobiliário', 'mercantil', 'econômico'],
        purchase_order: ['ordem de compra', 'pedido de compra', 'empenho'],
      }),
      'Tipo de cadastro',
      'Tipo',
    ),
    label: required(textUpTo(500), 'Descrição', 'Endereço', 'Nome fantasia'),
    ...taxpayer,
  },
  (row): Records['relationships'] => ({
    id: row.relationshipId ?? row.registration,
    kind: row.kind,
    registration: row.registration,
    label: row.label,
    owners: [readDocument(row.document, row.personType, 'document')],
  }),
);
