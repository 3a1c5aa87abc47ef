import type {Mail} from '@guiche/kit/mail/mailer';

export type Letter = Omit<Mail, 'to'>;

export const CODE_MINUTES = 15;

const USES = {
  device: 'confirmar seu aparelho',
  reset: 'criar uma nova senha',
  email: 'confirmar seu novo e-mail',
  deletion: 'excluir sua conta',
  link: 'vincular seu cadastro na prefeitura',
};

export type CodePurpose = keyof typeof USES;

export function letter(subject: string, ...paragraphs: string[]): Letter {
  const text = [...paragraphs, 'Guichê\n'].join('\n\n');
  return {subject: `Guichê: ${subject}`, text};
}

/** Holds nothing that the asker typed, since it may go to a stranger. */
export function codeMail(
  purpose: CodePurpose,
  code: string,
  place?: string,
): Letter {
  const use = place ? `${USES[purpose]} de ${place}` : USES[purpose];
  return letter(
    `código para ${USES[purpose]}`,
    `Use este código para ${use}:`,
    code,
    `Ele vale por ${CODE_MINUTES} minutos e funciona uma única vez. Não passe o código a ninguém: a prefeitura nunca o pede por telefone ou mensagem.`,
    'Se não foi você que pediu, ignore este e-mail. Sem o código, nada acontece.',
  );
}
