const babelJest = require('babel-jest');

/**
 * babel-jest with Jest's configuration left out of its cache key, so that the tests, benchmarks and
 * screenshots share one transform of React Native.
 */
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    getCacheKey: (source, filePath, options) =>
      transformer.getCacheKey(source, filePath, { ...options, configString: '' }),
  };
};
