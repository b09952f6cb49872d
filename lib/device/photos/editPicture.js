import { ImageManipulator } from 'expo-image-manipulator';

/**
 * Decodes a uri or an image, applies `edit(context)`, and lends the result to
 * `read`. A camera's bitmap takes 50 MB or more, so none waits for the collector.
 */
export async function editPicture(source, edit, read) {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    edit(context);
    image = await context.renderAsync();
    return await read(image);
  } finally {
    context.release();
    image?.release();
  }
}
