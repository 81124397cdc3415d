import type { IncomingPicture, PhotoLibrary } from './photoLibrary.types';

const pictureIn = (file: File): IncomingPicture => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  bytes: file.size,
  readExifTime: () => import('./exifTime.web').then(({ exifTimeOf }) => exifTimeOf(file)),
});

/** expo-image-picker would reject a whole choice for one file that is not a picture. */
export default {
  handsOverLate: false,
  choose: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      Object.assign(input, { type: 'file', accept: 'image/*', multiple: true, hidden: true });
      input.onchange = input.oncancel = () => {
        resolve(Array.from(input.files ?? [], pictureIn));
        input.remove();
      };
      // Safari reports a choice only to an input that is in the page.
      document.body.append(input);
      input.click();
    }),
  recoverChoice: async () => [],
} satisfies PhotoLibrary;
