import { load, YAMLException, type LoadOptions } from 'js-yaml';

/** Throws a `YAMLException` at an alias too, since a few of them can stand for gigabytes. */
export function loadYaml(yaml: string, options: Pick<LoadOptions, 'schema' | 'json'>): unknown {
  return load(yaml, {
    ...options,
    listener(event, { kind, result }) {
      // Only an alias has a value and no kind.
      if (event === 'close' && !kind && result) throw new YAMLException('an alias');
    },
  });
}
