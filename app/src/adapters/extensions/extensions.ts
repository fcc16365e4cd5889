import type { ExtensionLink } from './extension-link';

/** Only iOS runs parts of the app in other processes. */
export const extensions: ExtensionLink | null = null;
