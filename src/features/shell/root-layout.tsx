import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useSettings } from '@/hooks/use-settings';
import { useScheme } from '@/ui/scheme';
import { useColors } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { CopyByHandProvider } from '@/widgets/copy-by-hand';
import { OpenInAppBar } from '@/widgets/open-in-app-bar';

import { screenLayout } from './screen-layout';
import { Startup } from './startup';
import { useUpkeep } from './use-upkeep';
import { WelcomeScreen } from './welcome-screen';

const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take a drag from the slider or a map.
  fullScreenGestureEnabled: false,
  // Under any other kind, a page loses its size: the sheet its stop, and the map its view.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

function Screens(): ReactNode {
  useUpkeep();
  return <Stack screenOptions={STACK_OPTIONS} screenLayout={screenLayout} />;
}

/** No screen is mounted before the agreement, so nothing can be sent. A link waits in the router. */
function Agreement({ children }: { children: ReactNode }): ReactNode {
  return useSettings().agreed ? children : <WelcomeScreen />;
}

export function RootLayout(): ReactNode {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { ground, hairline } = useColors();
  const theme = useMemo(
    () => ({
      ...base,
      colors: { ...base.colors, background: ground, card: ground, border: hairline },
    }),
    [base, ground, hairline],
  );
  return (
    <ThemeProvider value={theme}>
      <StatusBar />
      <OpenInAppBar />
      <Startup>
        <Agreement>
          <CopyByHandProvider>
            <Screens />
          </CopyByHandProvider>
        </Agreement>
      </Startup>
      <ToastHost />
    </ThemeProvider>
  );
}
