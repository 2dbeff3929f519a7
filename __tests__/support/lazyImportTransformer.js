const { createTransformer } = require('babel-jest');

module.exports = createTransformer({
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
});
