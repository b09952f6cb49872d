// The part of expo-image-manipulator that the app uses, on real pictures.
import { cachePicture } from './disk';
import { openPicture } from './pictures';

export const SaveFormat = { JPEG: 'jpeg' };

/** For tests: the bitmaps that have not been released. */
export const unreleased = new Set();

function held(object) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

function manipulate(source) {
  const picture = openPicture(source.bytes ?? source);
  return held({
    resize: (size) => picture.resize(size.width, size.height),
    rotate: (degrees) => picture.rotate(degrees),
    async renderAsync() {
      const { data: bytes, info } = await picture
        .jpeg()
        .toBuffer({ resolveWithObject: true });
      const size = { width: info.width, height: info.height };
      const saveAsync = async () => ({
        ...size,
        uri: cachePicture('ImageManipulator', bytes),
      });
      return held({ ...size, bytes, saveAsync });
    },
  });
}

export const ImageManipulator = { manipulate };
