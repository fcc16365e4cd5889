export { createPreviewFetch, type FetchOptions } from './fetch-preview';
export { isPrivateHost } from './private-host';
export type { Send } from './transfer';
