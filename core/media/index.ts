export {
  checkedMediaName,
  isMediaName,
  mediaWriteError,
  type MediaFiles,
  type MediaPort,
} from './media-files';
