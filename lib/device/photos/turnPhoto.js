import { SaveFormat } from 'expo-image-manipulator';
import { editPicture } from './editPicture';

/** The uri of a temporary copy, turned clockwise. */
export async function turnPhoto(uri, degrees) {
  if (degrees === 0) return uri;
  const turned = await editPicture(
    uri,
    (context) => context.rotate(degrees),
    (image) => image.saveAsync({ format: SaveFormat.JPEG })
  );
  return turned.uri;
}
