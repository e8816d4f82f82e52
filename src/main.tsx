import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createPorts } from '@/platform/create-ports';
import { Root } from '@/root';

const ports = createPorts();

function App(): ReactElement {
  return <Root ports={ports} />;
}

registerRootComponent(App);
