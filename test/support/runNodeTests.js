// Runs the node:test files. Node 20's test runner does not expand glob patterns itself.
import { spawnSync } from 'node:child_process';
import { globSync } from 'tinyglobby';

const testFiles = globSync('{rules,backend,newsroom,dev,test}/**/*.test.js', {
  ignore: '**/node_modules/**',
});
const { status } = spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...testFiles], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
