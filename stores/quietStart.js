// Requests wait while the first screen is drawn, since sending them and taking
// in their replies would use the same thread.
let quiet;

export const afterQuietStart = () => quiet;

/** Holds requests back until the function that it returns is called. */
export function beginQuietStart() {
  let end;
  quiet = new Promise((resolve) => (end = resolve));
  return end;
}
