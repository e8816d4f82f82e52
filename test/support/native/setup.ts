// Runs before each `*.test.tsx`, and stands in for the native halves of the app's libraries.
import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';

import { cleanupAsync } from '@testing-library/react-native/pure';
import { Asset } from 'expo-asset';
import { Paths } from 'expo-file-system';
import { pathToFileURL } from 'node:url';
import {
  AppState,
  Linking,
  NativeModules,
  Platform,
  Share,
  type AppStateStatus,
} from 'react-native';

import { TEST_SETTINGS } from '../settings';
import { device, listen, resetDevice } from './device';
import { EXPO_MODULES } from './expo-modules';
import { closeDatabases, installOpSqlite } from './op-sqlite';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./modal'));
// Test views have no native tag to receive commands.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
  dispatchCommand: jest.fn(),
}));
for (const [name, answers] of Object.entries(EXPO_MODULES)) {
  jest.doMock(name, () => ({ __esModule: true, ...jest.requireActual(name), ...answers }));
}

// React reads the clock for each component and takes a stack for each element. The preset's clock
// records every call, and Jest's stacks are ten times as deep as Node's.
performance.now = () => Date.now();
Error.stackTraceLimit = 10;
// React Native's own switch. Otherwise a toast goes on sliding between a test's steps.
Object.assign(Platform.constants, { isDisableAnimations: true });

installOpSqlite();
// The library's own mock leaves these out.
NativeModules.RNMBXModule.setAccessToken.mockImplementation(async (token: string) => token);
for (const event of ['CameraChanged', 'MapLoadingError']) {
  NativeModules.RNMBXModule.EventTypes[event] = event;
}
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };

beforeEach(() => {
  Object.assign(process.env, TEST_SETTINGS);
  resetDevice();
  closeDatabases();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();

  Object.assign(AppState, { currentState: 'active', addEventListener: jest.fn(listen) });
  listen('change', (state: AppStateStatus) => (AppState.currentState = state));
  Object.assign(Linking, {
    addEventListener: jest.fn(listen),
    getInitialURL: jest.fn(async () => device.launchUrl),
    openURL: jest.fn(async (url: string) => device.openedUrls.push(url)),
  });
  Share.share = jest.fn(async ({ message = '' }) => {
    device.sharedTexts.push(message);
    return { action: 'sharedAction' as const };
  });
  // Jest gives every asset the same id, and the gazetteer is the only one whose bytes are read.
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    return Object.assign(this, { localUri: pathToFileURL('assets/generated/gazetteer.db').href });
  });
});

// Testing Library's own clean-up yields first, and a list's timer could then fire outside `act`.
afterEach(cleanupAsync);
