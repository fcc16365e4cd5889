import { checkedMediaName, type MediaFiles } from '../media';

/** Media files in memory. `files` is there for a test to look into. */
export function createMemoryMedia(): MediaFiles & { readonly files: Map<string, Uint8Array> } {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    write: async (name, bytes) => void files.set(checkedMediaName(name), bytes.slice()),
    read: async (name) => files.get(checkedMediaName(name))?.slice() ?? null,
    remove: async (name) => void files.delete(checkedMediaName(name)),
    list: async () => [...files.keys()],
    uri: async (name) => (files.has(checkedMediaName(name)) ? `memory:${name}` : null),
  };
}
