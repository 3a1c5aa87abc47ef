import type {FeatureRoutes} from '@/navigation/types';

export const processesRoutes: FeatureRoutes = {
  Processes: {
    path: 'processos',
    during: ['bound'],
    load: () => require('./ProcessesScreen').ProcessesScreen,
  },
  Process: {
    path: 'processos/:processId',
    during: ['bound'],
    load: () => require('./ProcessScreen').ProcessScreen,
  },
};
