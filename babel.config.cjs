const PLUGINS = {
  // Bundles only the parts of Paper that are imported.
  production: ['react-native-paper/babel'],
  // Jest can't follow an import() as Metro does.
  test: ['@babel/plugin-transform-dynamic-import'],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // preval packs the ZIP codes while bundling.
  plugins: ['preval', ...(PLUGINS[api.env()] ?? [])],
});
