import { ON_DEVICE } from '@/constants/StoredKeys';
import {
  COPY_FORMAT,
  SHARD_COUNT,
  shardOf,
  withDetails,
} from '@/core/catalogue/offlineCopy';
import { packCopy, unpackCopy } from '@/core/catalogue/packing';

const COLLECTION = ON_DEVICE.catalogue;
// Long enough for one bar of signal.
const SUMMARIES_TIMEOUT_MS = 120_000;
const DETAILS_TIMEOUT_MS = 600_000;

const entry = (key, value) => ({ collection: COLLECTION, key, value });
const shardKey = (index) => `shard-${index}`;

/** The summaries, with the shards if they are given, in the format that this app reads. */
function readable(summaries, shards) {
  // What comes later for summaries that were packed here is in the server's format.
  if (summaries.format === COPY_FORMAT && !summaries.isRepacked)
    return { summaries, shards };
  const { shards: repacked, ...summarized } = packCopy([
    ...unpackCopy(summaries, shards),
  ]);
  return {
    summaries: { ...summaries, ...summarized, isRepacked: true },
    shards: shards && [...repacked],
  };
}

const entriesOf = ({ summaries, shards }) => [
  entry('summaries', summaries),
  ...(shards ?? []).map((shard, index) => entry(shardKey(index), shard)),
  entry('detailsVersion', shards ? summaries.version : null),
];

/**
 * The catalogue as this device keeps it. `onChange` gets `{summaries, hasDetails}`,
 * where `summaries` is `{version, format, meta, columns, wordIndex}`, or null until
 * the first download.
 */
export async function openDeviceCopy(database, onChange) {
  const read = (key) => database.read(COLLECTION, key);
  let [summaries = null, detailsVersion] = await Promise.all([
    read('summaries'),
    read('detailsVersion'),
  ]);

  const hasDetails = () =>
    summaries !== null && detailsVersion === summaries.version;
  const announce = () => onChange({ summaries, hasDetails: hasDetails() });

  async function store(copy) {
    await database.commit(entriesOf(copy));
    summaries = copy.summaries;
    detailsVersion = copy.shards ? summaries.version : null;
  }

  /** Makes do with a copy that another release stored, until the server's comes. */
  async function repackStored() {
    const shards = hasDetails()
      ? await Promise.all(
          Array.from({ length: SHARD_COUNT }, (_, index) =>
            read(shardKey(index))
          )
        )
      : undefined;
    const version = `${summaries.version}-as-${COPY_FORMAT}`;
    const copy = readable({ ...summaries, version }, shards);
    // With no room to store it, search still works and profiles come from the server.
    await store(copy).catch(() => (summaries = copy.summaries));
  }

  async function fetchSummaries(api) {
    const { status, data } = await api.send({
      url: '/catalogue',
      timeout: SUMMARIES_TIMEOUT_MS,
      headers: summaries ? { 'If-None-Match': `"${summaries.version}"` } : {},
    });
    if (status === 304) return summaries;
    if (!data?.columns)
      throw new Error('The list of colleges came incomplete.');
    return data;
  }

  // Held until it is stored, so that a full disk doesn't cost a download a retry.
  let downloaded = null;

  async function fetchDetails(api, version) {
    if (downloaded?.version !== version) {
      downloaded = await api.get('/catalogue/details', {
        timeout: DETAILS_TIMEOUT_MS,
      });
    }
    if (downloaded.version !== version)
      throw new Error('The catalogue changed while it was downloading.');
    return downloaded.shards;
  }

  /** `beforeDetails` is awaited ahead of the large download. */
  async function refresh(api, beforeDetails) {
    const latest = await fetchSummaries(api);
    const isNew = latest.version !== summaries?.version;
    if (!isNew && hasDetails()) return;

    // A whole copy is only swapped whole, so that it never mixes two years' figures.
    if (isNew && !hasDetails()) {
      summaries = readable(latest).summaries;
      announce();
      await database.commit([entry('summaries', summaries)]);
    }

    await beforeDetails?.();
    await store(readable(latest, await fetchDetails(api, latest.version)));
    downloaded = null;
    announce();
  }

  /** The whole College for one of the summaries, once the details are here. */
  async function readCollege(summary) {
    return withDetails(
      summary,
      JSON.parse(await read(shardKey(shardOf(summary.id)))),
      summaries.meta
    );
  }

  if (summaries && summaries.format !== COPY_FORMAT) await repackStored();
  announce();
  return { refresh, readCollege };
}
