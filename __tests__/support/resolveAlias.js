const ROOT = new URL('../../', import.meta.url);
const APP_CODE = new URL('lib/', ROOT).href;

/** Lets Node load lib/, which imports as Metro allows: through `@/`, with no `.js`. */
export function resolve(specifier, context, nextResolve) {
  if (specifier.startsWith('@/')) {
    return nextResolve(new URL(`${specifier.slice(2)}.js`, ROOT).href, context);
  }
  const isBare =
    specifier.startsWith('.') && context.parentURL?.startsWith(APP_CODE);
  return nextResolve(isBare ? `${specifier}.js` : specifier, context);
}
