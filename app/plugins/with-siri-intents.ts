import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { IOSConfig, type ConfigPlugin } from 'expo/config-plugins';

const FILE = 'SiriIntents.swift';

/** Siri finds intents only in the app's own target, not in a pod, so the file is copied there. */
const withSiriIntents: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: FILE,
    contents: readFileSync(join(config._internal?.projectRoot, 'targets/siri', FILE), 'utf8'),
    overwrite: true,
  });

export default withSiriIntents;
