import { Bitter_700Bold } from '@expo-google-fonts/bitter/700Bold';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { openServices } from '@/data/services';
import { ServicesContext, usePorts } from '@/hooks/services';
import { useLibrary, useLibraryInvalidation } from '@/hooks/use-library';
import { SettingsContext } from '@/hooks/use-settings';
import { FailureState } from '@/ui/failure-state';
import { HEADING_FONT } from '@/ui/theme';

import { Backdrop } from './backdrop';

function Opening({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactNode {
  return (
    <Backdrop>
      {error && (
        <FailureState title="Your Trails couldn't be opened" error={error} onRetry={onRetry} />
      )}
    </Backdrop>
  );
}

function WithSettings({ children }: { children: ReactNode }): ReactNode {
  useLibraryInvalidation();
  const { data, error, refetch } = useLibrary(['settings'], ({ settings }) => settings.get());
  if (!data) return <Opening error={error} onRetry={refetch} />;
  return <SettingsContext value={data}>{children}</SettingsContext>;
}

/** Shows its children once the user's database is open and their settings are read. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const ports = usePorts();
  const [hasFont, fontError] = useFonts({ [HEADING_FONT]: Bitter_700Bold });
  const { data, error, refetch } = useQuery({
    queryKey: ['services'],
    queryFn: () => openServices(ports),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
  if (!data || !(hasFont || fontError)) return <Opening error={error} onRetry={refetch} />;
  return (
    <ServicesContext value={data}>
      <WithSettings>{children}</WithSettings>
    </ServicesContext>
  );
}
