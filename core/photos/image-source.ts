export interface Size {
  readonly width: number;
  readonly height: number;
}

export type StoredFormat = 'jpeg' | 'png';

/** Pixels alone, turned upright. Nothing else of the file, such as its location, is in them. */
export interface DecodedImage extends Size {
  encode(size: Size, format: StoredFormat): Promise<Uint8Array>;
  release(): void;
}

/** A file that the user picked, shot, pasted or dropped, with the platform's way to decode it. */
export interface ImageSource {
  /** For messages only. */
  readonly name: string | null;
  readonly byteLength: number;
  /** The first bytes of the file. */
  head(length: number): Promise<Uint8Array>;
  decode(): Promise<DecodedImage>;
  /** Called last, whatever became of the image: removes any copy that was made for the app. */
  discard(): void;
}

export interface ImagePort {
  /** Makes a picture from a page or another app ready to be drawn anew, as every stored one is. */
  readonly imageFromBytes: (name: string, bytes: Uint8Array) => ImageSource;
}
