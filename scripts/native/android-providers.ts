import type { AndroidConfig } from 'expo/config-plugins.js';
import { againstReasons, differences } from './findings';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type Provider = Record<string, string | undefined> & { readonly name: string };

const OPEN = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const GUARD = 'app.notesort.widgetguard.HostOnlyImageProvider';

const EXPORTED = { [GUARD]: 'gives the widget’s picture to the launcher, and to no other app' };

function providersOf({ manifest }: Manifest): Provider[] {
  const apps = (manifest.application ?? []) as { provider?: { $: Record<string, string> }[] }[];
  return apps
    .flatMap(({ provider = [] }) => provider)
    .map(({ $ }) => {
      const name = $['android:name'] ?? '';
      return { ...$, name: name.startsWith('.') ? `${manifest.$.package ?? ''}${name}` : name };
    });
}

/** What other apps can read, as the manifest merger would leave it. */
export function checkProviders(manifests: readonly Manifest[]): string[] {
  const declared = manifests.flatMap(providersOf);
  const removed = declared.filter((one) => one['tools:node'] === 'remove').map(({ name }) => name);
  const exported = declared
    .filter((one) => one['android:exported'] === 'true' && !removed.includes(one.name))
    .map(({ name }) => name);
  const addressesOf = (wanted: string): string[] =>
    declared.flatMap((one) => (one.name === wanted ? (one['android:authorities'] ?? []) : []));
  const seesLaunchers = manifests.some(({ manifest }) =>
    JSON.stringify(manifest.queries ?? []).includes('"android.intent.category.HOME"'),
  );
  return [
    ...againstReasons('Exported providers', exported, EXPORTED),
    ...differences('The widget guard’s address', addressesOf(GUARD), addressesOf(OPEN)),
    ...differences('The widget guard sees every launcher', seesLaunchers, true),
  ];
}
