/** The address in full, or null if it is malformed or neither http nor https. */
export function toWebUrl(written: string, base?: URL): URL | null {
  try {
    const url = new URL(written, base?.href);
    return url.protocol === 'http:' || url.protocol === 'https:' ? url : null;
  } catch {
    return null;
  }
}
