import { useDeferredValue } from 'react';

/** Draws its children a moment after the rest of the screen has been painted. */
export default function BelowTheFold({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
