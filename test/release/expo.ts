import { runForRelease } from '../support/build-release';

/** Runs Expo's command line as for a release, and gives what it printed. */
export const expo = (command: string, settings?: Record<string, string>) =>
  runForRelease(`npx expo ${command}`, settings);
