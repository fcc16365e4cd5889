import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { sourceFiles } from './source-files';

export interface ExpoModule {
  readonly packageName: string;
  readonly projects?: readonly { readonly sourceDir: string }[];
}

interface Library {
  readonly platforms: { readonly android?: { readonly sourceDir: string } | null };
}

function autolinking(command: string): string {
  return execSync(`npx expo-modules-autolinking ${command} --json`, { cwd: 'app' }).toString();
}

export function linkedModules(platform: 'apple' | 'android'): ExpoModule[] {
  return JSON.parse(autolinking(`resolve -p ${platform}`)).modules;
}

/** The folders of all that Gradle links from npm packages and from app/modules. */
export function androidLibraries(modules: readonly ExpoModule[]): string[] {
  const { dependencies } = JSON.parse(autolinking('react-native-config -p android'));
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values<Library>(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}

/** The app's own modules, and classes of theirs, that are not among those linked. */
export function unlinked(platform: 'apple' | 'android', linked: readonly ExpoModule[]): string[] {
  const found = JSON.stringify(linked);
  return sourceFiles('app/modules/*/expo-module.config.json')
    .flatMap((file): string[] => {
      const config = JSON.parse(readFileSync(file, 'utf8'));
      if (!config.platforms.includes(platform)) return [];
      return [basename(dirname(file)), ...(config[platform]?.modules ?? [])];
    })
    .filter((name) => !found.includes(`"${name}"`))
    .map((name) => `${name} is not autolinked for ${platform}`);
}
