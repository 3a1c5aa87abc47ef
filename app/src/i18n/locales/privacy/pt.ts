export const pt = {
  section: 'Seus dados',
  title: 'Privacidade',
  held: {
    title: 'O que guardamos',
    account: {
      what: 'Seu cadastro',
      why: 'CPF, nome, e-mail, telefone e um resumo da senha, para saber que é você.',
      until: 'Até você excluir a conta.',
    },
    device: {
      what: 'Aparelhos e preferências',
      why: 'Para que só o seu aparelho abra a conta e receba os avisos.',
      until: 'Até você excluir a conta.',
    },
    records: {
      what: 'Cópia dos seus registros',
      why: 'Imóveis, empresas, débitos, guias, notas, processos, assinaturas, mensagens e certidões, para você consultar e pagar.',
      until: 'Até você desvincular a cidade.',
    },
    access: {
      what: 'Registros de acesso',
      why: 'Data, hora, IP e porta, como manda o Marco Civil da Internet.',
      until: 'Por seis meses, ou mais por ordem de uma autoridade.',
    },
    protocol: {
      what: 'Protocolo de exclusão',
      why: 'Só datas e um número aleatório, para provar que atendemos o pedido.',
      until: 'Sem prazo.',
    },
  },
  shared: {
    title: 'Quem recebe',
    text: 'A prefeitura que você vincula recebe seu CPF e o que você faz com ela: guias, certidões, assinaturas, leitura de mensagens e o pedido de exclusão. O serviço de e-mail recebe seu endereço. Não vendemos dados nem mostramos anúncios.',
  },
  protection: {
    title: 'Como protegemos',
    text: 'Os dados trafegam criptografados. A cópia que abre sem internet também é criptografada, e some deste aparelho quando você sai da conta. Relatórios de falha não levam dados pessoais.',
  },
  rights: {
    title: 'Seus direitos',
    text: 'Pela LGPD, você pode ver, corrigir, levar e excluir seus dados, de graça. Baixe ou exclua tudo em Ajustes. Dados fiscais são corrigidos pela prefeitura.',
  },
  contact: {
    title: 'Com quem falar',
    officer: 'Encarregado de dados',
    unknown:
      'Conecte-se à internet e abra esta tela de novo para ver o contato.',
    noMailApp: 'Não há aplicativo de e-mail neste aparelho.',
  },
  export: {
    action: 'Baixar meus dados',
    first: 'Antes, guarde uma cópia',
    about: 'Um arquivo com tudo o que temos sobre você.',
    failed: 'Não foi possível salvar o arquivo. Veja se há espaço no aparelho.',
  },
  deletion: {
    title: 'Pedir exclusão dos dados',
    screen: 'Exclusão dos dados',
    erased: {
      title: 'O que apagamos',
      text: 'Sua conta, seus aparelhos e a nossa cópia dos seus registros, no servidor e aqui. Leva alguns minutos.',
    },
    cityKeeps: {
      title: 'O que a prefeitura mantém',
      text: 'Ela recebe o seu pedido, mas a lei a obriga a guardar cadastros, débitos, pagamentos e documentos assinados.',
    },
    weKeep: {
      title: 'O que fica conosco',
      text: 'O protocolo do pedido e, por seis meses, os registros de acesso que a lei exige.',
    },
    stillOwed: {
      title: 'Débitos e prazos continuam',
      text: 'Os débitos continuam devidos e os prazos das mensagens oficiais continuam correndo. Você deixa de receber os avisos do Guichê.',
    },
    unanswered:
      'Ficamos sem resposta. Se o pedido chegou, o protocolo vai para o seu e-mail.',
    prove: 'Confirme que é você',
    action: 'Excluir meus dados',
    confirmTitle: 'Excluir sua conta e seus dados?',
    confirmMessage:
      'Não dá para desfazer. Depois, você pode criar uma conta nova com o mesmo CPF.',
    confirm: 'Excluir de vez',
  },
  receipt: {
    title: 'Pedido recebido',
    subtitle: 'Você saiu da conta e seus dados deixaram este aparelho.',
    protocol: 'Protocolo',
    next: 'Enviamos o protocolo para o seu e-mail. Outra mensagem avisa quando a exclusão terminar, em alguns minutos.',
    copy: 'Copiar protocolo',
    done: 'Concluir',
  },
} as const;
