import type {TabDeclaration} from '@/navigation/tabs';
import type {CityTabParams} from '@/navigation/types';

export const cityTabs: Record<
  keyof CityTabParams,
  TabDeclaration<{municipalityId: string}>
> = {
  CityRelationships: {
    path: 'cadastros',
    icon: 'home-work',
    load: () => require('../Relationships/RelationshipList').RelationshipList,
  },
  CityDebts: {
    path: 'debitos',
    icon: 'receipt-long',
    load: () => require('../Debts/CityDebtsTab').CityDebtsTab,
  },
  CityInvoices: {
    path: 'notas',
    icon: 'description',
    load: () => require('../Invoices/InvoiceList').InvoiceList,
  },
  CityProcesses: {
    path: 'processos',
    icon: 'account-tree',
    load: () => require('../Processes/ProcessList').ProcessList,
  },
  CityCertificates: {
    path: 'certidoes',
    icon: 'verified',
    load: () => require('../Certificates/CertificateList').CertificateList,
  },
  CityCharter: {
    path: 'servicos',
    icon: 'menu-book',
    load: () => require('../Charter/CityCharterTab').CityCharterTab,
  },
};
