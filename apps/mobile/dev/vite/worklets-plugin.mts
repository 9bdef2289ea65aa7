import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import workletsManifest from 'react-native-worklets/package.json' with { type: 'json' };

const WORKLET_PACKAGE_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|drawer-layout|zoom-toolkit)|@gorhom|victory-native|@shopify\/react-native-skia)\//;
const WORKLET_CODE_PATTERN =
  /worklet|useAnimated|useDerived|useFrameCallback|Gesture|withTiming|withSpring/;

async function compileWorklets(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
    plugins: ['react-native-worklets/plugin'],
  });
  return result?.code ?? code;
}

/** Applies the Babel plugin that Reanimated needs. Babel is slow, so results are cached on disk. */
export function createWorkletsPlugin(cacheDirectory: string) {
  async function transformModule(code: string, moduleId: string) {
    if (moduleId.includes('node_modules') && !WORKLET_PACKAGE_PATTERN.test(moduleId)) return null;

    const cacheKey = createHash('sha1').update(workletsManifest.version + moduleId + code);
    const cachePath = path.join(cacheDirectory, cacheKey.digest('hex'));
    if (!existsSync(cachePath)) {
      const temporaryPath = `${cachePath}.${randomUUID()}`;
      await mkdir(cacheDirectory, { recursive: true });
      await writeFile(temporaryPath, await compileWorklets(code, moduleId));
      await rename(temporaryPath, cachePath);
    }
    return { code: await readFile(cachePath, 'utf8'), map: null };
  }

  return {
    name: 'worklets',
    enforce: 'pre' as const,
    transform: {
      filter: { id: /\.[jt]sx?$/, code: WORKLET_CODE_PATTERN },
      handler: transformModule,
    },
  };
}
