import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createQueryClient } from '@/hooks/query-client';
import { PortsContext } from '@/hooks/services';
import type { Ports } from '@/ports/ports';
import { SchemeProvider } from '@/ui/scheme';

/** The whole app, over whichever ports an entry point hands in. */
export function Root({ ports }: { ports: Ports }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <PortsContext value={ports}>
        <QueryClientProvider client={queryClient}>
          <SchemeProvider>
            <ExpoRoot context={require.context('./app')} />
          </SchemeProvider>
        </QueryClientProvider>
      </PortsContext>
    </GestureHandlerRootView>
  );
}
