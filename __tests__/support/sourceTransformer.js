/** Transforms with Sucrase where it suffices, because Babel takes minutes on an empty cache. */
const { createTransformer } = require('babel-jest');
const sucrase = require('sucrase');

/** Flow's component syntax, native component specs and worklets need the app's Babel preset. */
const BABEL_SOURCE_PATTERN =
  /@(no)?flow|codegenNative|['"]react-native-reanimated['"]/;

const babelTransformer = createTransformer({ retainLines: true });

function transformSource(source, filePath, options) {
  if (BABEL_SOURCE_PATTERN.test(source)) {
    return babelTransformer.process(source, filePath, options);
  }
  const transforms = ['imports', 'jest'];
  if (/\.tsx?$/.test(filePath)) {
    transforms.push('typescript');
  }
  if (!filePath.endsWith('.ts')) {
    transforms.push('jsx');
  }
  const { code } = sucrase.transform(source, {
    filePath,
    transforms,
    disableESTransforms: true,
    jsxRuntime: 'automatic',
    production: true,
  });
  return { code };
}

module.exports = {
  getCacheKey: babelTransformer.getCacheKey,
  process: transformSource,
};
