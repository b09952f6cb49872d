const ROOT = new URL('../../', import.meta.url);

/** Lets Node load the app's sync code, which imports through Metro's `@/`. */
export function resolve(specifier, context, nextResolve) {
  const path = specifier.startsWith('@/')
    ? new URL(`${specifier.slice(2)}.js`, ROOT).href
    : specifier;
  return nextResolve(path, context);
}
