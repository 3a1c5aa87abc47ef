// A locked screen shows these, so they name no person, city, amount or date.
export const pt = {
  new_debt: {
    channel: 'Novos débitos',
    title: 'Novo débito',
    body: 'Toque para ver os detalhes.',
  },
  due_soon: {
    channel: 'Vencimentos',
    title: 'Conta perto de vencer',
    body: 'Toque para ver e emitir a guia.',
  },
  new_message: {
    channel: 'Mensagens',
    title: 'Nova mensagem da prefeitura',
    body: 'Ao abrir, sua leitura fica registrada.',
  },
  signature_request: {
    channel: 'Assinaturas',
    title: 'Documento para assinar',
    body: 'Toque para ler o documento.',
  },
};
