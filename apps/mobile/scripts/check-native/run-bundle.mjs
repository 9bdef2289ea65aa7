// Launches the release bundle at argv[2] on the native stubs, and prints a JSON report at idle.
import { readFileSync } from 'node:fs';
import { Script } from 'node:vm';
import { createNativeGlobals } from './native-stubs.mjs';

const ERROR_LOG_LEVEL = 3;

const report = { texts: [], errors: [], moduleIds: [] };
const globals = createNativeGlobals({
  onText: (text) => report.texts.push(text),
  onLog(message, level) {
    if (level === ERROR_LOG_LEVEL) report.errors.push(message);
  },
});

// Metro's runtime assigns `__d`, and each module passes its factory to it.
let defineModule;
Object.defineProperty(globals, '__d', {
  set(value) {
    defineModule = value;
  },
  get: () => (factory, moduleId, dependencyIds) => {
    function evaluateModule(...args) {
      report.moduleIds.push(moduleId);
      factory(...args);
    }
    defineModule(evaluateModule, moduleId, dependencyIds);
  },
});

const bundlePath = process.argv[2];
const script = new Script(readFileSync(bundlePath, 'utf8'), { filename: bundlePath });
const startUsage = process.cpuUsage();
script.runInNewContext(globals);
globals.fetch = () => Promise.reject(new TypeError('Network request failed'));
globals.RN$AppRegistry.runApplication('HikingMapGps', {
  rootTag: 1,
  initialProps: {},
  fabric: true,
});

process.once('beforeExit', () => {
  const { user, system } = process.cpuUsage(startUsage);
  console.log(JSON.stringify({ ...report, cpuTimeMs: Math.round((user + system) / 1000) }));
});
