// Metro caches each transform per platform, although the platform only affects the inlining of
// Platform.OS and Platform.select. This reuses all other results for the second platform's bundle.
const { hash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const transformer = require(require('../../metro.config').transformerPath);

async function transform(config, projectRoot, filePath, source, options) {
  const runTransform = () => transformer.transform(config, projectRoot, filePath, source, options);
  if (options.type === 'asset' || source.includes('Platform')) return runTransform();

  const cacheKey = hash('sha1', JSON.stringify([filePath, { ...options, platform: null }]));
  const cachePath = path.join(process.env.SHARED_TRANSFORM_DIRECTORY, cacheKey);
  if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));
  const result = await runTransform();
  writeFileSync(cachePath, JSON.stringify(result));
  return result;
}

module.exports = { getCacheKey: transformer.getCacheKey, transform };
