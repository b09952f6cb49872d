import { fromByteArray } from 'base64-js';
import { PHOTO_TYPES, photoKeyOf } from '@/core/records';
import { ApiError } from '@/lib/api/ApiError';

const SIZES = ['full', 'thumbnail'];
const TRANSFER_TIMEOUT_MS = 90_000;

const nameOf = (recordId, size) => `${recordId}.${size}.jpg`;

export const mediaKeyOf = (record) =>
  PHOTO_TYPES.map((type) => photoKeyOf({ type, record })).find(Boolean);

/**
 * The photos of entries and cards, filed under their record's id. A student's
 * device keeps all that it sees; a parent's holds downloads in memory only.
 */
export function createPhotos({ api, files, keepsRecords }) {
  const downloads = new Map();

  async function download(record, size) {
    const body = await api.get(`/media/${mediaKeyOf(record)}`, {
      params: { size },
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    const bytes = new Uint8Array(body);
    if (!keepsRecords) return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
    await files.write(nameOf(record.id, size), bytes);
    return files.uri(nameOf(record.id, size));
  }

  return {
    /** Keeps the result of compressPhoto for a record about to be written. */
    async keep(recordId, uris) {
      await Promise.all(
        SIZES.map((size) => files.moveIn(nameOf(recordId, size), uris[size]))
      );
    },

    /** An address for an image view, downloading the photo if need be. */
    async uri(record, size) {
      const name = nameOf(record.id, size);
      const local = await files.uri(name);
      if (local || !mediaKeyOf(record)) return local;
      if (!downloads.has(name)) {
        const started = download(record, size);
        downloads.set(name, started);
        started.catch(() => downloads.delete(name));
      }
      return downloads.get(name);
    },

    /** Resolves to a test of whether a record's photo is here in every size. */
    async listKept() {
      const names = new Set(await files.names());
      return ({ id }) => SIZES.every((size) => names.has(nameOf(id, size)));
    },

    /** Resolves to the new media key. */
    async upload(recordId) {
      const upload = await files.asUpload(nameOf(recordId, 'full'));
      if (!upload) {
        const message = 'The photo is no longer on this device.';
        throw new ApiError(422, { error: 'photo_gone', message });
      }
      const { data } = await api.send({
        method: 'POST',
        url: '/media',
        ...upload,
        timeout: TRANSFER_TIMEOUT_MS,
      });
      return data.mediaKey;
    },

    async remove(recordId) {
      for (const size of SIZES) {
        downloads.delete(nameOf(recordId, size));
        await files.remove(nameOf(recordId, size));
      }
    },

    forget: () => downloads.clear(),
  };
}
