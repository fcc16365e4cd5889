export type { CloudKitBridge } from './bridge';
export { createCloudKitRemote } from './cloudkit-remote';
