import { useEffect, useState } from 'react';
import {
  collegeAtHand,
  readAhead,
  readCollege,
  useCatalogue,
} from '@/stores/catalogue';

const LOADING = { status: 'loading', colleges: [], error: null };
// Longer than a row stays during typing or a fling.
const READ_AHEAD_MS = 600;
// A search's first answer is usually the one that is wanted.
const READ_LIKELY_MS = 50;

function withoutWaiting(ids) {
  const colleges = ids.map(collegeAtHand);
  return colleges.every(Boolean)
    ? { ...LOADING, status: 'ready', colleges }
    : LOADING;
}

/** A college's summary, or undefined while the device doesn't know it. */
export const useCollege = (id) => useCatalogue((state) => state.byId[id]);

/**
 * `{status, colleges, error, retry}` for whole Colleges. `status` is 'loading',
 * 'ready', 'missing' (one is no college, and null) or 'error' (one is not on
 * the device yet, and the server didn't give it).
 */
export function useDetailsOfColleges(ids) {
  const key = JSON.stringify(ids);
  const copyVersion = useCatalogue(
    (state) => state.hasDetails && state.version
  );
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const settle = (outcome) =>
      isCurrent && setResult({ ...LOADING, key, ...outcome });
    Promise.all(JSON.parse(key).map((id) => readCollege(id))).then(
      (colleges) =>
        settle({
          status: colleges.every(Boolean) ? 'ready' : 'missing',
          colleges,
        }),
      (error) => settle({ status: 'error', error })
    );
    return () => {
      isCurrent = false;
    };
  }, [key, copyVersion, attempt]);

  function retry() {
    setResult(null);
    setAttempt((count) => count + 1);
  }

  return { ...(result?.key === key ? result : withoutWaiting(ids)), retry };
}

/** The same for one: `{status, college, error, retry}`. */
export function useCollegeDetails(id) {
  const { colleges, ...progress } = useDetailsOfColleges([id]);
  return { ...progress, college: colleges[0] ?? null };
}

/** Reads a listed college's details from the device, so that a tap needn't wait for them. */
export function useReadAhead(id, isLikely = false) {
  useEffect(() => {
    const delay = isLikely ? READ_LIKELY_MS : READ_AHEAD_MS;
    const timer = setTimeout(readAhead, delay, id);
    return () => clearTimeout(timer);
  }, [id, isLikely]);
}
