export const pt = {
  title: 'Guia de pagamento',
  badge: {
    payable: 'A pagar',
    review: 'Em análise',
    paid: 'Paga',
    expired: 'Vencida',
    retired: 'Cancelada',
  },
  subject: {
    debts_zero: '{{first}}',
    debts_one: '{{first}} e mais 1 débito',
    debts_other: '{{first}} e mais {{count}} débitos',
    offer_one: 'Cota única',
    offer_other: 'Cota única de {{count}} parcelas',
  },
  when: {
    valid: 'Guia válida até {{day}}',
    expired: 'Valeu até {{day}}',
    issued: 'Emitida em {{when}}',
    paid: 'Pagamento em {{when}}',
  },
  payee: {
    compare: 'Confira no banco quem recebe',
    paid: 'Quem recebeu',
    cnpj: 'CNPJ {{cnpj}}',
  },
  pix: {
    code: 'Pix Copia e Cola',
    copy: 'Copiar código Pix',
    share: 'Compartilhar código',
    copied: 'Código copiado',
    copyFailed: 'Não foi possível copiar. Selecione o código na tela.',
    steps: {
      open: 'Abra o app do seu banco.',
      paste: 'Em Pix, escolha Pix Copia e Cola e cole o código.',
      check: 'Confira o valor, o nome e o CNPJ. Se forem outros, não pague.',
    },
  },
  qr: {
    title: 'QR Code Pix',
    hint: 'Para pagar com a câmera de outro celular.',
    label: 'QR Code Pix desta guia',
  },
  line: {
    title: 'Código de barras',
    label: 'Linha digitável: {{digits}}',
    bars: 'Código de barras desta guia',
    copy: 'Copiar linha digitável',
    copied: 'Linha copiada',
  },
  document: {
    slip: 'Guia em PDF',
    receipt: 'Comprovante em PDF',
    offline: 'Conecte-se à internet para baixar o PDF.',
    failed: 'Não foi possível abrir o PDF. Tente de novo.',
  },
  check: {
    running: 'Conferindo com a prefeitura…',
    done: 'Conferida em {{when}}',
    failed:
      'Não foi possível conferir com a prefeitura agora. Esta é a última situação conhecida.',
    again: 'Conferir de novo',
    overtaken:
      'A situação de um destes débitos mudou. Não pague esta guia antes de ela ser conferida.',
  },
  confirmation: {
    title: 'Se você já pagou, não pague de novo',
    both: 'Esta prefeitura confirma o Pix {{pix}} e o código de barras {{barcode}}.',
    minutes_zero: 'na hora',
    minutes_one: 'em até 1 minuto',
    minutes_other: 'em até {{count}} minutos',
    hours_one: 'em até 1 hora',
    hours_other: 'em até {{count}} horas',
    days_zero: 'no mesmo dia',
    days_one: 'em até 1 dia útil',
    days_other: 'em até {{count}} dias úteis',
  },
  change: {
    title: 'O valor mudou',
    cause:
      'A lista mostrava {{listed}}. A prefeitura calculou esta guia assim:',
    part: '{{part}}: de {{from}} para {{to}}',
  },
  parts: {
    principalCents: 'Principal',
    interestCents: 'Juros',
    fineCents: 'Multa',
    discountCents: 'Desconto',
  },
  items: {
    title_one: 'Débito desta guia',
    title_other: '{{count}} débitos nesta guia',
    due: 'Vencimento em {{day}}',
    more_one: 'Mostrar mais 1',
    more_other: 'Mostrar mais {{count}}',
    subtotal: 'Valor do débito',
    total: 'Total da guia',
  },
  paid: {title: 'Pagamento confirmado'},
  review: {
    title: 'Pagamento em análise',
    late: 'A prefeitura recebeu {{amount}} em {{when}}, depois da validade da guia.',
    short:
      'A prefeitura recebeu {{amount}} em {{when}}, menos que o valor da guia.',
    excess: 'A prefeitura recebeu {{amount}} em {{when}}, mais que o devido.',
    duplicate:
      'A prefeitura recebeu {{amount}} em {{when}}, por um débito que já estava pago.',
    advice: 'Não pague de novo. Guarde o comprovante do banco e fale com ela.',
  },
  ended: {
    due: 'Esta guia venceu. Não use mais os códigos dela.',
    replaced: 'Outra guia substituiu esta. Não use mais os códigos dela.',
    withdrawn: 'Esta guia foi retirada. Não use mais os códigos dela.',
    debt_paid:
      'Um débito desta guia foi pago de outra forma. Não use mais os códigos dela.',
    debt_canceled:
      'A prefeitura cancelou um débito desta guia. Não use mais os códigos dela.',
    debt_changed:
      'A prefeitura alterou um débito desta guia. Não use mais os códigos dela.',
    review:
      'Um pagamento destes débitos foi para análise. Não use mais os códigos desta guia.',
    nothingOwed: 'Nenhum destes débitos está em aberto.',
  },
  reissue: {
    question: 'Você já pagou esta guia?',
    why: 'Um pagamento por código de barras leva alguns dias para aparecer.',
    yes: 'Já paguei',
    no: 'Não paguei',
    wait: 'Se esse prazo já passou, procure a prefeitura com o comprovante do banco.',
    amount: 'Valor atual',
    fewer: 'A nova guia leva só os débitos que continuam em aberto.',
    offerEnded:
      'A cota única terminou, e as parcelas voltam ao valor sem o desconto.',
    updated: 'A prefeitura atualizou o valor. A nova guia mostra cada parte.',
    action: 'Emitir nova guia',
    current: 'Abrir a guia atual',
  },
  overlap: {
    title: 'Já existe uma guia',
    own_one: 'Você já tem uma guia válida com parte destes débitos.',
    own_other: 'Você já tem {{count}} guias válidas com parte destes débitos.',
    other: 'Outra pessoa responsável por estes débitos já emitiu uma guia.',
    open: 'Abrir a guia existente',
    warnOwn:
      'Substituir cancela a guia anterior inteira. Se ela já foi paga ou enviada a alguém, não substitua: você pode pagar duas vezes.',
    warnOther:
      'Substituir cancela a guia dessa pessoa. Pergunte antes se ela já pagou, para ninguém pagar duas vezes.',
    replace: 'Substituir por uma nova',
  },
  issue: {
    offline: 'Conecte-se para emitir a guia.',
    failed: 'Não foi possível emitir a guia',
    advice: {
      retry: 'Tentar de novo não cria uma segunda guia.',
      refresh:
        'Seus débitos mudaram na prefeitura. Atualize e escolha de novo.',
    },
    next: {
      retry: 'Tentar de novo',
      refresh: 'Atualizar débitos',
      contact: 'Entendi',
      choose: 'Mudar a seleção',
    },
  },
  contact: {
    title: 'Prefeitura de {{city}}',
    none: 'Procure o atendimento de tributos.',
  },
  demo: {
    message:
      'Nenhum banco aceita este código. Copie e cole no banco da demonstração.',
    action: 'Pagar na demonstração',
  },
  list: {
    title: 'Guias',
    payable: 'A pagar',
    review: 'Em análise',
    paid: 'Pagas',
    expired: 'Vencidas ou canceladas',
    emptyTitle: 'Nenhuma guia ainda',
    emptyMessage: 'Escolha um ou mais débitos para emitir uma guia com Pix.',
    emptyAction: 'Ver débitos',
  },
} as const;
