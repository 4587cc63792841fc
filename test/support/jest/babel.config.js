module.exports = {
  extends: '../../../babel.config.js',
  // A library's modules load on first use, so Jest skips those that the app never calls.
  overrides: [
    { test: /node_modules/, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
  ],
};
