import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidProject } from './native/android-project';
import { androidLibraries, linkedModules, unlinked } from './native/autolinking';
import { checkIosProject } from './native/ios-project';
import { lintKotlin } from './native/kotlin';
import { prebuild } from './native/prebuild';
import { sourceFiles } from './native/source-files';
import { parseSwift } from './native/swift';

// What can be checked of native code without its SDKs. Nothing here compiles it.

const swiftFiles = sourceFiles('*.swift');
const kotlinFiles = sourceFiles('*.kt');
const androidModules = linkedModules('android');
const folder = mkdtempSync(join(tmpdir(), 'notesort-native-'));
try {
  const app = prebuild(folder);
  const problems = [
    ...parseSwift(swiftFiles),
    ...lintKotlin(kotlinFiles),
    ...unlinked('apple', linkedModules('apple')),
    ...unlinked('android', androidModules),
    ...checkIosProject(join(app, 'ios')),
    ...(await checkAndroidProject(join(app, 'android'), androidLibraries(androidModules))),
  ];
  console.log(
    problems.join('\n') ||
      `${swiftFiles.length} Swift files parse, ${kotlinFiles.length} Kotlin files pass ktlint, ` +
        'all modules autolink, and both generated projects are as expected.',
  );
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  rmSync(folder, { recursive: true });
}
