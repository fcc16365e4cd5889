export { RootLayout as default, ErrorBoundary } from '../boot/root-layout';

/** A note opened by its address still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
