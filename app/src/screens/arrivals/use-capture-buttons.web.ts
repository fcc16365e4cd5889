/** The web app's manifest has its shortcut, which is a link. */
export function useCaptureButtons(): void {}
