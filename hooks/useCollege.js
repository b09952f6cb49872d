import { useEffect, useState } from 'react';
import { readCollege, useCatalogue } from '@/stores/catalogue';

const LOADING = { status: 'loading', college: null, error: null };

/** A college's summary, or undefined while the device doesn't know it. */
export const useCollege = (id) => useCatalogue((state) => state.byId[id]);

/**
 * `{status, college, error, retry}` for a whole College. `status` is 'loading',
 * 'ready', 'missing' (no such college) or 'error' (not on the device yet, and
 * the server didn't give it).
 */
export function useCollegeDetails(id) {
  const copyVersion = useCatalogue(
    (state) => state.hasDetails && state.version
  );
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const settle = (outcome) =>
      isCurrent && setResult({ ...LOADING, id, ...outcome });
    readCollege(id).then(
      (college) => settle({ status: college ? 'ready' : 'missing', college }),
      (error) => settle({ status: 'error', error })
    );
    return () => {
      isCurrent = false;
    };
  }, [id, copyVersion, attempt]);

  function retry() {
    setResult(null);
    setAttempt((count) => count + 1);
  }

  return { ...(result?.id === id ? result : LOADING), retry };
}
