import { createContext, use, type Context } from 'react';

import type { Services } from '@/data/services';
import type { Ports } from '@/ports/ports';

export const PortsContext = createContext<Ports | null>(null);
export const ServicesContext = createContext<Services | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (!value) throw new Error('Screens must be rendered inside <Root>.');
  return value;
}

/** For start-up, which opens the services. Screens use `useServices`. */
export function usePorts(): Ports {
  return useProvided(PortsContext);
}

export function useServices(): Services {
  return useProvided(ServicesContext);
}
