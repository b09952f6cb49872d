import { toFormData } from 'axios';
import { IN_ACCOUNT } from '@/constants/StoredKeys';
import { discardPicture } from './temporaryFiles';

const collection = IN_ACCOUNT.photos;

/** The browser twin of photoFiles.js: Blobs in the account's own database. */
export function openPhotoFiles(accountId, database) {
  const objectUrls = new Map();
  const read = async (key) => (await database.read(collection, key)) ?? null;
  const store = (key, value) => database.commit([{ collection, key, value }]);
  const copyIn = async (name, source) =>
    store(name, await (await fetch(source)).blob());

  return {
    async uri(name) {
      if (!objectUrls.has(name)) {
        const blob = await read(name);
        if (!blob) return null;
        objectUrls.set(name, URL.createObjectURL(blob));
      }
      return objectUrls.get(name);
    },
    names: async () => Object.keys(await database.readAll(collection)),
    copyIn,
    async moveIn(name, source) {
      await copyIn(name, source);
      discardPicture(source);
    },
    write: (name, bytes) =>
      store(name, new Blob([bytes], { type: 'image/jpeg' })),
    async asUpload(name) {
      const file = await read(name);
      return file && { data: toFormData({ file }) };
    },
    remove(name) {
      URL.revokeObjectURL(objectUrls.get(name));
      objectUrls.delete(name);
      return store(name, undefined);
    },
    async destroy() {
      objectUrls.forEach((url) => URL.revokeObjectURL(url));
    },
  };
}
