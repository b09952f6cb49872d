import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** The uri of a temporary copy, turned clockwise. */
export async function turnPhoto(uri, degrees) {
  if (degrees === 0) return uri;
  const turned = await ImageManipulator.manipulate(uri)
    .rotate(degrees)
    .renderAsync();
  return (await turned.saveAsync({ format: SaveFormat.JPEG })).uri;
}
