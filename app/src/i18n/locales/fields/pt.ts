export const pt = {
  required: 'Preencha este campo.',
  invalid: 'Confira o que foi digitado.',
  too_long: 'O texto está longo demais.',
  cpf_invalid: 'CPF inválido. Confira os 11 números.',
  phone_invalid: 'Telefone inválido. Digite o DDD e o número.',
  email_invalid: 'E-mail inválido. Exemplo: nome@exemplo.com.br',
  name_incomplete: 'Digite o nome e o sobrenome.',
  password_short: 'Use pelo menos 8 caracteres.',
} as const;
