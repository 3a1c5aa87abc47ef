import type {Store} from '@reduxjs/toolkit';
import {createContext, use, useMemo, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import type {Services} from '@/services/services';
import type {Call} from '@/services/transport';
import type {Runtime} from '@/store/runtime';

const ServicesContext = createContext<Services | null>(null);

interface Props {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({runtime, children}: Props): ReactNode {
  return (
    <Provider store={runtime.store as Store}>
      <ServicesContext value={runtime.services}>{children}</ServicesContext>
    </Provider>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Render this inside RuntimeProvider.');
  return services;
}

export function useFacade<Facade>(facadeOver: (call: Call) => Facade): Facade {
  const {call} = useServices();
  return useMemo(() => facadeOver(call), [facadeOver, call]);
}
