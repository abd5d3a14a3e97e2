/** Builds both release bundles, compiles them to Hermes bytecode and checks their content and size. */
import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import logins from '../../dev/logins.json';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 5_500_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|scripts|test)\/|\.test\.tsx?$|^node_modules\/(msw|react-dom|react-native-web)\//;

const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Bundles with the options that Gradle and Xcode use. */
function buildBundle(platform: string): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function assertNoDevelopmentCode(bundlePath: string) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const sourcePaths = sources.map(source => path.relative('.', source));
  assert.ok(
    sourcePaths.includes('src/App.tsx'),
    `${bundlePath} lacks src/App.tsx`,
  );
  assert.deepEqual(
    sourcePaths.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );

  const bundle = readFileSync(bundlePath, 'utf8');
  for (const { email, password } of Object.values(logins)) {
    assert.ok(
      !bundle.includes(password),
      `${bundlePath} contains the password of ${email}`,
    );
  }
}

function compileBytecode(bundlePath: string): number {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  runCommand(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  assertNoDevelopmentCode(bundlePath);
  const byteCount = compileBytecode(bundlePath);
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}
