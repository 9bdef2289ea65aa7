import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';
import { loadLiteRt } from '@litertjs/core';

const requireModule = createRequire(import.meta.url);

/** Evaluates LiteRT's Emscripten script, which is CommonJS inside an ES module package. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname'], { filename: scriptPath });
  Object.assign(globalThis, { ModuleFactory: runScript(requireModule, dirname(scriptPath)) });
}

function printErrorLine(line: string): void {
  if (line.startsWith('ERROR')) console.error(line);
}

/**
 * Loads LiteRT's WebAssembly module, once for each thread. The loader is written for a Web Worker,
 * so the globals of one exist while it runs.
 */
export async function loadLiteRtRuntime(): Promise<void> {
  const packageDirectory = dirname(requireModule.resolve('@litertjs/core/package.json'));
  const workerGlobals = { self: globalThis, importScripts, Module: { printErr: printErrorLine } };
  Object.assign(globalThis, workerGlobals);
  // The loader always warns, with a stack trace, that Node has no WebGPU.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    await loadLiteRt(join(packageDirectory, 'wasm'));
  } finally {
    console.warn = warn;
    for (const name of Object.keys(workerGlobals)) Reflect.deleteProperty(globalThis, name);
  }
}
