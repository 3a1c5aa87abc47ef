import {BRASILIA, clockIn, formatDay} from '@guiche/core/dates/day';
import {letter, type Letter} from './code-mail';

export function when(instant: Date): string {
  const {day, time} = clockIn(BRASILIA, instant);
  return `${formatDay(day)}, às ${time} (horário de Brasília)`;
}

const AT_THE_COUNTER =
  'peça um código de recuperação no atendimento da prefeitura, com um documento com foto';
const IF_NOT_YOU = `Se não foi você, troque a senha do seu e-mail e use "Esqueci minha senha" no aplicativo. Se não conseguir entrar, ${AT_THE_COUNTER}.`;

export const WHAT_THE_CITY_KEEPS =
  'A prefeitura mantém, por obrigação legal, seu cadastro e seus registros fiscais. Os débitos continuam devidos, e os prazos das mensagens oficiais continuam correndo.';

export function newDeviceLetter(name: string, at: Date): Letter {
  return letter(
    'novo aparelho na sua conta',
    `O aparelho "${name}" passou a ter acesso à sua conta em ${when(at)}. O anterior foi desconectado.`,
    IF_NOT_YOU,
  );
}

export function newPasswordLetter(at: Date): Letter {
  return letter(
    'sua senha foi alterada',
    `A senha da sua conta foi alterada em ${when(at)}.`,
    IF_NOT_YOU,
  );
}

export function newEmailLetter(hint: string, at: Date): Letter {
  return letter(
    'seu e-mail foi alterado',
    `Sua conta passou a usar o e-mail ${hint} em ${when(at)}.`,
    `Se não foi você, ${AT_THE_COUNTER}.`,
  );
}

export function deletionLetter(protocol: string, at: Date): Letter {
  return letter(
    'recebemos seu pedido de exclusão',
    `Recebemos em ${when(at)} o pedido para excluir sua conta. Ela já não pode ser acessada.`,
    `Protocolo: ${protocol}`,
    'Seus dados serão apagados em alguns minutos. Avisaremos as prefeituras vinculadas, e você receberá um último e-mail de confirmação.',
    WHAT_THE_CITY_KEEPS,
  );
}

export function recoveryLetter(protocol: string, at: Date): Letter {
  return letter(
    'sua conta foi encerrada por uma recuperação',
    `Em ${when(at)}, um código de recuperação entregue por uma prefeitura foi usado para o CPF desta conta. Ela foi encerrada, e seus dados serão apagados em alguns minutos.`,
    `Protocolo: ${protocol}`,
    `Se o CPF é seu e não foi você, ${AT_THE_COUNTER}.`,
  );
}

export function erasedLetter(protocol: string, privacyEmail: string): Letter {
  return letter(
    'seus dados foram apagados',
    'Sua conta e os dados dela foram apagados. Este é o último e-mail que enviamos.',
    `Protocolo: ${protocol}`,
    'Ficam apenas o protocolo, com suas datas, e os registros de acesso (data, hora, IP e porta), que a lei manda guardar por seis meses.',
    WHAT_THE_CITY_KEEPS,
    `Você pode criar uma nova conta quando quiser. Dúvidas: ${privacyEmail}`,
  );
}
