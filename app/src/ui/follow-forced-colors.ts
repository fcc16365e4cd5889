/** Only a browser has a high-contrast palette to follow. */
export function followForcedColors(): void {}
