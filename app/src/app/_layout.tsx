import { ScreenFailure } from '../screens/shell/screen-failure';

export { RootLayout as default, ErrorBoundary } from '../boot/root-layout';

export const unstable_settings = {
  // A note opened by its address still has the tabs behind it.
  anchor: '(tabs)',
  screenErrorBoundary: ScreenFailure,
};
