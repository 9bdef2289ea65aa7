// Metro transforms each module once per platform, although the platform only decides how
// Platform.OS and Platform.select are inlined. This transformer reuses all other results.
const transformer = require(require('../../metro.config').transformerPath);

const PLATFORM_MEMBER_PATTERN = /\.\s*(OS|select)\b/;

const resultsByKey = new Map();

async function transform(config, projectRoot, filePath, source, options) {
  const dependsOnPlatform = options.type === 'asset' || PLATFORM_MEMBER_PATTERN.test(source);
  const key = dependsOnPlatform ? `${options.platform}:${filePath}` : filePath;
  if (!resultsByKey.has(key)) {
    const result = await transformer.transform(config, projectRoot, filePath, source, options);
    resultsByKey.set(key, removeSourceMappings(result));
  }
  return resultsByKey.get(key);
}

/** The check reads only the `sources` of a source map. */
function removeSourceMappings({ dependencies, output }) {
  return {
    dependencies,
    output: output.map(({ type, data }) => ({
      type,
      data: { ...data, map: [], functionMap: null },
    })),
  };
}

module.exports = { getCacheKey: transformer.getCacheKey, transform };
