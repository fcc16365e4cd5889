import { imageFromBlob } from './image-from-blob';
import type { ImagePicker } from './image-picker';

/** Expo's picker loads each image whole to measure it, before anything could refuse it. */
export const picker: ImagePicker = {
  // Only a phone's or a tablet's browser opens the camera for a file field.
  origins: matchMedia('(pointer: coarse)').matches ? ['library', 'camera'] : ['library'],
  pick: (origin) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
      if (origin === 'camera') input.setAttribute('capture', 'environment');
      else input.multiple = true;
      const finish = (): void => {
        resolve([...(input.files ?? [])].map(imageFromBlob));
        input.remove();
      };
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      // Safari may forget a field that is not in the page while its chooser is open.
      document.body.append(input);
      input.click();
    }),
  recover: async () => [],
};
