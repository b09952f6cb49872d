// Metro defers named imports only, and components are default ones. With this a
// browser runs no module, sheets and all, until something first uses it.
const web = { disableImportExportTransform: false, lazyImports: () => true };

module.exports = (api) => ({
  presets: [['babel-preset-expo', { web }]],
  // Bundles only the parts of Paper that are imported.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
