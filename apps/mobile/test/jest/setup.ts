import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { runCleanups } from '../cleanup';
import { removeTemporaryDirectories } from '../temporary-directory';

// The preset resolves `.native.js` first; this selects WatermelonDB's own better-sqlite3 driver.
jest.mock('@nozbe/watermelondb/adapters/sqlite/makeDispatcher', () =>
  jest.requireActual('@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, for which the sheet would log a warning on each mount.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

if (expect.getState().testPath.endsWith('.tsx')) {
  // The automatic cleanup first yields to the event loop, where pending I/O would update the tree
  // outside act.
  afterEach(cleanupAsync);
  // The module registers matchers and cleanup hooks, which a lazy import would do too late.
  jest.requireActual('@testing-library/react-native');
  configure({ asyncUtilTimeout: 30_000 });
  // Reanimated warns about the dependency arrays that @gorhom/bottom-sheet passes.
  configureReanimatedLogger({ level: ReanimatedLogLevel.error });
}

afterEach(runCleanups);
afterAll(removeTemporaryDirectories);
