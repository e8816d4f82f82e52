import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createQueryClient } from '@/hooks/query-client';
import { PortsContext } from '@/hooks/services';
import type { Ports } from '@/ports/ports';

export function Providers({ ports, children }: { ports: Ports; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <PortsContext value={ports}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </PortsContext>
    </GestureHandlerRootView>
  );
}

/** The whole app, over whichever ports an entry point hands in. */
export function Root({ ports }: { ports: Ports }): ReactNode {
  return (
    <Providers ports={ports}>
      <ExpoRoot context={require.context('./app')} />
    </Providers>
  );
}
