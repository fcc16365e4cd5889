/**
 * React Native runs `setImmediate` as a microtask, before any touch is handled, and a timer waits
 * for the next frame, or on Android for the app to be in front. An idle callback does neither.
 */
export function pause(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 50 }));
}
