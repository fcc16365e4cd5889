/** Photos are stored as PNG or JPEG. The bytes decide, never a name from a file. */
export function imageExtension(bytes: Uint8Array): 'png' | 'jpg' {
  return bytes[0] === 0x89 && bytes[1] === 0x50 ? 'png' : 'jpg';
}
