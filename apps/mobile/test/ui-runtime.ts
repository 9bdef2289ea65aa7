import { createContext, runInContext } from 'node:vm';

/**
 * Rebuilds a worklet from its serialized code and closure in an empty context, as a phone's UI thread
 * does. Jest and the browser otherwise run worklets as ordinary functions, which hides invalid ones.
 */
export function copyToUiRuntime(value, context = createContext()) {
  if (Array.isArray(value)) return value.map((element) => copyToUiRuntime(element, context));
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([key, entry]) => [key, copyToUiRuntime(entry, context)]),
    );
  }
  if (typeof value !== 'function') return value;
  if (value.__initData === undefined) throw new Error(`Function ${value.name} is not a worklet`);

  const worklet = runInContext(`(${value.__initData.code})`, context);
  return worklet.bind({ __closure: copyToUiRuntime(value.__closure, context) });
}
