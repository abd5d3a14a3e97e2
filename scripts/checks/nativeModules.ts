/** Runs the steps of a native build that need no platform SDK: autolinking and codegen. */
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';

import { dependencies } from '../../package.json';
import { runCommand } from './runCommand';

const CODEGEN_DIRECTORY = 'build/codegen';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: Record<string, object | null> } | undefined
  >;
}

const nativePackages = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

function checkAutolinking() {
  const config = JSON.parse(
    runCommand('react-native', ['config']),
  ) as AutolinkingConfig;
  assert.deepEqual(
    Object.keys(config.dependencies).sort(),
    [...nativePackages].sort(),
  );
  for (const name of nativePackages) {
    for (const platform of ['android', 'ios']) {
      assert.ok(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
}

function getCodegenLibraryName(packageName: string): string | undefined {
  const { codegenConfig } = JSON.parse(
    readFileSync(`node_modules/${packageName}/package.json`, 'utf8'),
  ) as {
    codegenConfig?: { name?: string };
  };
  return codegenConfig?.name;
}

function checkCodegen(platform: string) {
  const outputDirectory = `${CODEGEN_DIRECTORY}/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  runCommand('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const generatedPaths = readdirSync(outputDirectory, {
    encoding: 'utf8',
    recursive: true,
  });
  const missingLibraries = nativePackages
    .flatMap(name => getCodegenLibraryName(name) ?? [])
    .filter(library => !generatedPaths.some(file => file.includes(library)));
  assert.deepEqual(
    missingLibraries,
    [],
    `Codegen for ${platform} skipped ${missingLibraries.join(', ')}`,
  );
}

checkAutolinking();
checkCodegen('android');
checkCodegen('ios');
console.log(
  `${nativePackages.length} native packages autolink and pass codegen`,
);
