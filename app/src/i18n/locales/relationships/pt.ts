export const pt = {
  title: 'Cadastros',
  none: 'Nenhum cadastro',
  noneHint: 'Seus imóveis, empresas e ordens de compra aparecem aqui.',
  registration: 'Inscrição',
  city: 'Cidade',
  taxpayer: 'Contribuinte',
  cnpj: 'CNPJ',
  kind: {
    property: 'Imóvel',
    business: 'Empresa',
    purchase_order: 'Ordem de compra',
  },
  status: {
    regular: 'Em dia',
    pending: 'Débitos a vencer',
    overdue: 'Em atraso',
  },
} as const;
