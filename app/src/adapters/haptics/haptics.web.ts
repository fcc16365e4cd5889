/** A browser has only a coarse buzz, which is worse than nothing. */
export function feel(): void {}
