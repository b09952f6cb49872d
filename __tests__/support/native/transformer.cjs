// Compiles for Jest as Metro does for a build, with React Compiler on our own files.
const { createTransformer } = require('babel-jest').default;

const transformers = new Map();

function transformerFor(source, path, { config }) {
  const caller = {
    name: 'metro',
    bundler: 'jest',
    // Only this variable is compiled by platform, so all other files serve both.
    platform: source.includes('EXPO_OS') ? config.haste.defaultPlatform : 'ios',
    isNodeModule: path.includes('node_modules'),
    supportsReactCompiler: !path.includes('__tests__'),
  };
  const key = JSON.stringify(caller);
  if (!transformers.has(key)) {
    transformers.set(key, createTransformer({ caller }));
  }
  return transformers.get(key);
}

module.exports = {
  canInstrument: true,
  process: (...file) => transformerFor(...file).process(...file),
  // Without Jest's own settings, which name the platform too.
  getCacheKey: (source, path, options) =>
    transformerFor(source, path, options).getCacheKey(source, path, {
      ...options,
      configString: '',
    }),
};
