import { Directory, File, Paths } from 'expo-file-system';
import { uploadFile } from './uploadFile';

/**
 * An account's photos, by file name. The folder is looked up each time,
 * because iOS moves an app's documents when the app is updated.
 */
export function openPhotoFiles(accountId) {
  const folder = () => new Directory(Paths.document, 'photos', accountId);
  const fileNamed = (name) => new File(folder(), name);
  let isDestroyed = false;

  // A file takes its name only once whole, so a crash leaves no half photo.
  async function place(name, fill) {
    // A download in flight must not bring an erased account's folder back.
    if (isDestroyed) return;
    folder().create({ intermediates: true, idempotent: true });
    const partial = fileNamed(`${name}.partial`);
    await fill(partial);
    await partial.move(fileNamed(name), { overwrite: true });
  }

  return {
    async uri(name) {
      const file = fileNamed(name);
      return file.exists ? file.uri : null;
    },
    names: async () =>
      folder().exists
        ? folder()
            .list()
            .map(({ name }) => name)
        : [],
    copyIn: (name, source) =>
      place(name, (file) => new File(source).copy(file, { overwrite: true })),
    moveIn: (name, source) =>
      place(name, (file) => new File(source).move(file, { overwrite: true })),
    write: (name, bytes) =>
      place(name, (file) => {
        file.create({ overwrite: true });
        file.write(bytes);
      }),
    /** The options of axios that send this file, or null if it is gone. */
    async asUpload(name) {
      const file = fileNamed(name);
      return file.exists ? { adapter: uploadFile(file) } : null;
    },
    async remove(name) {
      const file = fileNamed(name);
      if (file.exists) file.delete();
    },
    async destroy() {
      isDestroyed = true;
      if (folder().exists) folder().delete();
    },
  };
}
