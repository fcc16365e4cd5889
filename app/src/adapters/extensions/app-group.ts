/** The app group's contents. targets/_shared/AppGroup.swift uses the same names. */
export const APP_GROUP = {
  snapshot: 'snapshot.json',
  queue: 'queue',
  captureRequest: 'capture-request',
} as const;
