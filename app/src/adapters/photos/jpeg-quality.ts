/** High enough for the small print of a receipt. */
export const JPEG_QUALITY = 0.85;
