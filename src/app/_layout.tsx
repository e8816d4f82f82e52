export { RootLayout as default } from '@/features/shell/root-layout';
export { ScreenFailure as ErrorBoundary } from '@/features/shell/screen-boundary';

// Puts the Map behind a screen that a link opens, so that Back leads there.
export const unstable_settings = { anchor: '(tabs)' };
