import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

// The database and the photos. The app's own backups would only repeat them, and Android stops
// backing up an app that holds more than 25 MB.
const NOTES = ['SQLite/', 'media/'];

const include = (folders: string[], flags = ''): string =>
  folders.map((path) => `<include domain="file" path="${path}"${flags} />`).join('');

const RULES = {
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">${include(NOTES)}</cloud-backup>
  <device-transfer>${include([...NOTES, 'backups/'])}</device-transfer>
</data-extraction-rules>`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>
  ${include(NOTES, ' requireFlags="clientSideEncryption"')}
</full-backup-content>`,
  // Earlier versions cannot encrypt. Including only what does not exist leaves everything out.
  'xml/backup_rules.xml': `<full-backup-content>${include(['nothing/'])}</full-backup-content>`,
};

/** Notes go into Android's cloud backup only when that is end-to-end encrypted. */
const withBackupRules: ConfigPlugin = (config) => {
  const withFiles = withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, xml] of Object.entries(RULES)) {
        const file = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
        mkdirSync(join(file, '..'), { recursive: true });
        writeFileSync(file, `${xml}\n`);
      }
      return mod;
    },
  ]);
  return withAndroidManifest(withFiles, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
    return mod;
  });
};

export default withBackupRules;
