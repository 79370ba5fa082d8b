import { installFakeModule } from './installFakeModule';

/** Each file's `width` and `height`, with the `format` and crop origin of a saved one. */
export const imagesByUri = new Map();

function createImageRef(image) {
  return {
    ...image,
    release: () => undefined,
    async saveAsync({ format = 'jpeg' } = {}) {
      const uri = `file:///cache/ImageManipulator/${imagesByUri.size}.${format}`;
      imagesByUri.set(uri, { ...image, format });
      return { uri };
    },
  };
}

// Follows `ImageManipulatorModule`, which decodes only the pixels and chains its transformers.
installFakeModule('ExpoImageManipulator', {
  manipulate(sourceUri) {
    const source = imagesByUri.get(sourceUri);
    let image = { width: source.width, height: source.height };
    return {
      release: () => undefined,
      renderAsync: async () => createImageRef(image),
      crop(rectangle) {
        image = rectangle;
      },
      resize({ width, height }) {
        const ratio = image.width / image.height;
        image = { width: width ?? height * ratio, height: height ?? width / ratio };
      },
    };
  },
});
