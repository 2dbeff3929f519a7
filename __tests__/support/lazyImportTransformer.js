const { createTransformer } = require('babel-jest');

module.exports = createTransformer({
  retainLines: true,
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
});
