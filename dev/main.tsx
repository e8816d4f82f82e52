import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Root } from '@/root';
import { SchemeProvider } from '@/ui/scheme';

import { createSamplePorts } from './entry/sample-ports';
import { SampleStrip } from './entry/sample-strip';
import { createSampleWorld } from './entry/sample-world';

const world = createSampleWorld();
const ports = createSamplePorts(world);

function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <Root ports={ports} />
      <SchemeProvider>
        <SampleStrip world={world} sharing={ports.sharing} />
      </SchemeProvider>
    </SafeAreaProvider>
  );
}

registerRootComponent(App);
