export * from './remote';
export * from './sync-api';
export * from './sync-error';
