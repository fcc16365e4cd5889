/** expo-sharing announces a share with an address of its own. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  return path === 'notesort://expo-sharing' ? `/shared?launch=${initial}` : path;
}
