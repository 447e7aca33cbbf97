// `npm run bundle`: builds the release bundle of each platform and compiles it with hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 4_500_000;
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'bench'].map(
  (name) => path.resolve('..', name) + path.sep,
);

const getPackageDirectory = (name) =>
  path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
const hermescPath = path.join(
  getPackageDirectory('hermes-compiler'),
  'hermesc',
  HERMESC_PATHS[process.platform],
);

const formatSize = (filePath) => `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;

function assertNoUnshippedSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const unshippedSources = sources.filter((source) =>
    UNSHIPPED_DIRECTORIES.some((directory) => source.startsWith(directory)),
  );
  if (unshippedSources.length > 0)
    throw new Error(`The release bundle contains ${unshippedSources.join(', ')}.`);
}

function assertWithinSizeLimit(bundlePath) {
  if (statSync(bundlePath).size > MAX_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} is larger than MAX_BUNDLE_BYTES (${MAX_BUNDLE_BYTES}).`);
  }
}

mkdirSync('build', { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `build/${platform}.bundle`;
  const options = {
    platform,
    dev: 'false',
    minify: 'true',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, [cliPath, 'bundle', ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  assertNoUnshippedSources(`${bundlePath}.map`);
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  console.log(
    `${platform}: ${formatSize(bundlePath)} of JavaScript, ${formatSize(`${bundlePath}.hbc`)} of bytecode`,
  );
  assertWithinSizeLimit(bundlePath);
}
