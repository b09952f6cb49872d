import { useState } from 'react';

/** Echoes typing in the same frame. A value that arrives a render late, as in a sheet, moves the cursor. */
export function useEchoedValue(value, onChangeText) {
  const [echo, setEcho] = useState({ given: value, shown: value });
  if (echo.given !== value) setEcho({ given: value, shown: value });
  const type = (shown) => {
    setEcho({ given: value, shown });
    onChangeText(shown);
  };
  return [echo.shown, type];
}
