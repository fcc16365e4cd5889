import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const OPEN_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

interface WithProviders {
  provider?: { $: Record<string, string> }[];
}

/** Any app could read the widget's picture from this provider. modules/widget-guard replaces it. */
const withWidgetGuard: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const app = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults)) as WithProviders;
    app.provider = [
      ...(app.provider ?? []).filter(({ $ }) => $['android:name'] !== OPEN_PROVIDER),
      { $: { 'android:name': OPEN_PROVIDER, 'tools:node': 'remove' } },
    ];
    return mod;
  });

export default withWidgetGuard;
