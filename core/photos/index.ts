export type { DecodedImage, ImageSource, Size, StoredFormat } from './image-source';
export type { PhotoPlace, Photos } from './photos';
