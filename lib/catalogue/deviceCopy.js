import { ON_DEVICE } from '@/constants/StoredKeys';
import { shardOf, withDetails } from '@/core/catalogue/offlineCopy';

const COLLECTION = ON_DEVICE.catalogue;
// Long enough for one bar of signal.
const SUMMARIES_TIMEOUT_MS = 120_000;
const DETAILS_TIMEOUT_MS = 600_000;

const entry = (key, value) => ({ collection: COLLECTION, key, value });
const shardKey = (index) => `shard-${index}`;

/**
 * The catalogue as this device keeps it. `onChange` gets `{summaries, hasDetails}`,
 * where `summaries` is `{version, meta, columns, wordIndex}`, or null until the first
 * download.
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

  async function refresh(api) {
    const latest = await fetchSummaries(api);
    const isNew = latest.version !== summaries?.version;
    if (!isNew && hasDetails()) return;

    // A whole copy is only swapped whole, so that it never mixes two years' figures.
    if (isNew && !hasDetails()) {
      summaries = latest;
      announce();
      await database.commit([entry('summaries', latest)]);
    }

    const shards = await fetchDetails(api, latest.version);
    await database.commit([
      entry('summaries', latest),
      ...shards.map((shard, index) => entry(shardKey(index), shard)),
      entry('detailsVersion', latest.version),
    ]);
    downloaded = null;
    summaries = latest;
    detailsVersion = latest.version;
    announce();
  }

  /** The whole College for one of the summaries, once the details are here. */
  async function readCollege(summary) {
    return withDetails(
      summary,
      JSON.parse(await read(shardKey(shardOf(summary.id))))
    );
  }

  announce();
  return { refresh, readCollege };
}
