import type {ErrorCode} from '@/services/result';

export const pt = {
  invalid_request: 'Confira os dados e tente de novo.',
  tls_required: 'O servidor só aceita conexão segura. Atualize o aplicativo.',
  unauthenticated: 'Sua sessão terminou. Entre de novo.',
  wrong_credentials: 'CPF ou senha incorretos.',
  device_inactive: 'Este aparelho não está mais vinculado à sua conta.',
  not_found: 'Não encontramos este registro. Atualize a lista.',
  too_large: 'O pedido ficou grande demais. Envie menos itens.',
  rate_limited: 'Muitas tentativas. Aguarde um pouco e tente de novo.',
  internal_error: 'Algo deu errado do nosso lado. Tente de novo.',
  not_ready: 'O serviço está iniciando. Tente de novo em instantes.',
  mail_unavailable: 'Não conseguimos enviar o e-mail. Tente de novo.',
  cpf_taken: 'Este CPF já tem uma conta. Entre ou recupere a senha.',
  wrong_password: 'Senha incorreta.',
  invalid_code: 'Código incorreto, já usado ou vencido.',
  municipality_unavailable: 'Esta cidade ainda não está disponível no Guichê.',
  no_record: 'A prefeitura não tem cadastro para o seu CPF.',
  proof_required: 'A prefeitura pede um código para confirmar que é você.',
  service_not_offered: 'Esta cidade não oferece este serviço pelo aplicativo.',
  platform_unreachable: 'O sistema da prefeitura não respondeu. Tente de novo.',
  platform_invalid:
    'O sistema da prefeitura respondeu com erro. Tente mais tarde.',
  mixed_municipalities: 'Uma guia só reúne débitos da mesma cidade.',
  debt_not_payable: 'Só débitos em aberto podem entrar em uma guia.',
  amount_outdated:
    'A prefeitura ainda não atualizou este valor. Fale com ela para pagar.',
  amount_too_large: 'O total não cabe em uma guia. Selecione menos débitos.',
  offer_expired: 'A cota única não está mais disponível.',
  slip_overlap: 'Já existe uma guia com algum destes débitos.',
  payment_under_review:
    'A prefeitura está analisando um pagamento deste débito. Não pague de novo.',
  slip_rejected:
    'A guia enviada pela prefeitura não passou na nossa conferência de segurança. Nada foi cobrado. Fale com a prefeitura.',
  slip_not_payable: 'Esta guia não pode mais ser paga.',
  not_paid: 'Ainda não há pagamento confirmado para gerar o comprovante.',
  request_expired: 'Solicitação expirada.',
  already_decided: 'Esta solicitação já foi assinada ou recusada.',
  challenge_invalid: 'Confirme sua identidade de novo para assinar.',
  document_changed: 'O documento mudou. Leia de novo antes de assinar.',
  register_stale:
    'Os dados da prefeitura estão antigos demais para emitir a certidão. Fale com ela.',
  offline: 'Sem conexão. Confira a internet e tente de novo.',
  timeout: 'A resposta demorou demais. Tente de novo.',
  invalid_answer: 'Não entendemos a resposta do servidor. Tente de novo.',
  superseded: 'Sua sessão terminou.',
} as const satisfies Record<ErrorCode, string>;
