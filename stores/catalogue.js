import { create } from 'zustand';
import { openColumns, packColumns } from '@/core/catalogue/summaries';
import { createFinder, indexWords } from '@/core/search/finder';
import { openDeviceCopy } from '@/lib/catalogue/deviceCopy';
import { deviceDatabase } from '@/lib/deviceDatabase';
import { onceUnlessFailed } from '@/lib/onceUnlessFailed';
import { createRetryLoop } from '@/lib/sync/retryLoop';
import { onReconnect } from './connection';
import { workspace } from './records';

const NO_SUMMARIES = {
  version: null,
  meta: null,
  columns: packColumns([]),
  wordIndex: indexWords([]),
};

function indexed({ version, meta, columns, wordIndex }) {
  const colleges = openColumns(columns);
  const byId = Object.create(null);
  for (const college of colleges) byId[college.id] = college;
  const finder = createFinder(colleges, wordIndex);
  return { version, meta, colleges, byId, finder };
}

/**
 * `status` is 'loading', 'ready', or 'error' while the first download keeps
 * failing. `colleges` and `byId` hold summaries, those of closed colleges too;
 * `finder` searches the open ones.
 */
export const useCatalogue = create(() => ({
  status: 'loading',
  hasDetails: false,
  ...indexed(NO_SUMMARIES),
}));

function show({ summaries, hasDetails }) {
  if (!summaries) return;
  const isNew = summaries.version !== useCatalogue.getState().version;
  useCatalogue.setState({
    status: 'ready',
    hasDetails,
    ...(isNew && indexed(summaries)),
  });
}

/** Reads the summaries that the device has. Waits on no network. */
export const loadCatalogue = onceUnlessFailed(async () =>
  openDeviceCopy(await deviceDatabase(), show)
);

function setStatusUnlessReady(status) {
  if (useCatalogue.getState().status !== 'ready')
    useCatalogue.setState({ status });
}

const updates = createRetryLoop(async () => {
  const { api, pull } = workspace() ?? {};
  if (!api) return;
  try {
    // The student's own records come first: a profile can be had from the server meanwhile.
    await (await loadCatalogue()).refresh(api, pull);
  } catch (error) {
    setStatusUnlessReady('error');
    throw error;
  }
});

/** Fetches what has changed. After a failure it keeps trying by itself. */
export function refreshCatalogue() {
  setStatusUnlessReady('loading');
  return updates.run();
}

/** Keeps the copy up to date, until the function that it returns is called. */
export function watchCatalogue() {
  refreshCatalogue();
  return onReconnect(refreshCatalogue);
}

// By summary, so that a new catalogue's colleges are read afresh.
const wholeColleges = new WeakMap();

/** The whole College if it has been read from the device already. */
export const collegeAtHand = (id) =>
  wholeColleges.get(useCatalogue.getState().byId[id]);

/** The whole College, from the device once it has the details. Null if there is none. */
export async function readCollege(id) {
  const copy = await loadCatalogue();
  const { byId, hasDetails } = useCatalogue.getState();
  const summary = byId[id];
  if (hasDetails && summary) {
    if (!wholeColleges.has(summary))
      wholeColleges.set(summary, await copy.readCollege(summary));
    return wholeColleges.get(summary);
  }
  try {
    return await workspace().api.get(
      `/catalogue/details/${encodeURIComponent(id)}`
    );
  } catch (error) {
    if (error.status === 404 || error.status === 400) return null;
    throw error;
  }
}

/** Puts a college at hand if the device has it. A profile reads again, and reports a failure. */
export async function readAhead(id) {
  const { byId, hasDetails } = useCatalogue.getState();
  if (hasDetails && id in byId) await readCollege(id).catch(() => {});
}
