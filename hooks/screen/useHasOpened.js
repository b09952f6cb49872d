import { useState } from 'react';

/** True from a sheet's first opening on, so that its form costs nothing before then. */
export function useHasOpened(visible) {
  const [hasOpened, setHasOpened] = useState(visible);
  if (visible && !hasOpened) setHasOpened(true);
  return hasOpened;
}
