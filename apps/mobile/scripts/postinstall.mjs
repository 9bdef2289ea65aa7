import { execSync } from 'node:child_process';

// npm sets NODE_ENV when it omits development dependencies, which the generators need. Only the
// app reads their output, so a server installation skips them.
if (process.env.NODE_ENV !== 'production') execSync('npm run -s generate', { stdio: 'inherit' });
