/** Builds the production server and fails when it contains a stand-in or a test login. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import logins from '../../dev/logins.json';
import { runCommand } from './runCommand';

const MAIN_PACKAGE = './cmd/machikoe';
const DEVELOPMENT_PACKAGE_PATTERN =
  /^machikoe\/server\/(dev(\/|$)|.*test$)|miniredis|^testing$/;

const packages = runCommand('go', [
  '-C',
  'server',
  'list',
  '-deps',
  MAIN_PACKAGE,
]).split('\n');
assert.deepEqual(
  packages.filter(name => DEVELOPMENT_PACKAGE_PATTERN.test(name)),
  [],
);

runCommand('go', [
  '-C',
  'server',
  'build',
  '-o',
  '../build/machikoe',
  MAIN_PACKAGE,
]);
const binary = readFileSync('build/machikoe');
for (const { email, password } of Object.values(logins)) {
  assert.ok(
    !binary.includes(password),
    `build/machikoe contains the password of ${email}`,
  );
}
console.log('The production binary contains no development code');
