import { File, Paths } from 'expo-file-system';

/** The contexts and images that still hold native memory. */
export const unreleased = new Set();

let made = 0;

/** Writes a picture to the cache, as the picker, the camera and the manipulator do. */
export function cachedPicture(picture) {
  const file = new File(Paths.cache, `picture-${++made}.jpg`);
  file.writeSync(JSON.stringify(picture));
  return file.uri;
}

function sharedObject(methods) {
  const object = { ...methods, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** As in the library, bounds never enlarge, and a file that cannot be read fails the render. */
export const ImageManipulator = {
  manipulate: (uri, { maxWidth, maxHeight }) =>
    sharedObject({
      async renderAsync() {
        const { width, height } = await new File(uri).json();
        if (!width) throw new Error(`Could not load the image: ${uri}`);
        const scale = Math.min(1, maxWidth / width, maxHeight / height);
        const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
        return sharedObject({
          saveAsync: async (options) => ({
            uri: cachedPicture({ ...size, ...options }),
            ...size,
            base64: null,
          }),
        });
      },
    }),
};
