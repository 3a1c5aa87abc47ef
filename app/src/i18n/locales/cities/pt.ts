export const pt = {
  title: 'Cidades',
  subtitle: 'As favoritas aparecem primeiro',
  city: 'Cidade',
  owed: '{{amount}} em aberto',
  nothingOwed: 'Nada em aberto',
  late_one: '1 vencido',
  late_other: '{{count}} vencidos',
  notLoaded: 'Débitos ainda não carregados',
  stale: 'Sem resposta: valores antigos',
  favorite: 'Favoritar {{city}}',
  isFavorite: 'favorita',
  tabs: {
    label: 'Seções da cidade',
    CityRelationships: 'Cadastros',
    CityDebts: 'Débitos',
    CityInvoices: 'Notas',
    CityProcesses: 'Processos',
    CityCertificates: 'Certidões',
    CityCharter: 'Serviços',
  },
  link: {
    title: 'Vincular cidade',
    intro: 'Escolha a cidade. A prefeitura procura o seu cadastro pelo CPF.',
    search: 'Nome da cidade',
    offline: 'Conecte-se para vincular cidades',
    available: 'Disponível',
    unavailable: 'Ainda não disponível',
    linked: 'Já vinculada',
    noMatch: 'Nenhuma cidade encontrada',
    noMatchHint: 'Confira o nome. Acentos não fazem diferença.',
    done: 'Cidade vinculada: {{city}}',
  },
  refusal: {
    no_record:
      'Nada foi vinculado. Se você tem imóvel ou empresa nessa cidade, peça para incluírem o seu CPF no cadastro.',
    municipality_unavailable:
      'Nada foi vinculado. Por enquanto, use o atendimento da prefeitura.',
    understood: 'Entendi',
  },
  proof: {
    title: 'Confirme que é você',
    sent: 'Enviamos um código para o e-mail que a prefeitura de {{city}} tem no seu cadastro.',
    notSent:
      'Para proteger seus dados, a prefeitura de {{city}} pede um código de acesso.',
    ways: 'Ele vem impresso no carnê, ou você pede no atendimento.',
    otherWays:
      'Não usa mais esse e-mail? Digite o código impresso no carnê, ou peça um no atendimento.',
    code: 'Código',
    confirm: 'Confirmar e vincular',
    resend: 'Enviar outro código',
    sentAgain: 'Confira o e-mail do seu cadastro.',
  },
  unlink: {
    button: 'Desvincular {{city}}',
    title: 'Desvincular {{city}}?',
    message:
      'Os dados dessa cidade saem deste aparelho e do Guichê. Seus débitos continuam na prefeitura, e você pode vincular de novo quando quiser.',
    confirm: 'Desvincular',
    done: 'Cidade desvinculada: {{city}}',
  },
} as const;
