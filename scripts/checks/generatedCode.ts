/** Fails when a generated file is out of date, and updates it. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { runCommand } from './runCommand';

const GENERATED_FILES = [
  'server/internal/httpapi/api/api.gen.go',
  'src/api/schema.gen.ts',
  'src/assets/licences.gen.ts',
  'THIRD_PARTY_NOTICES.md',
];

const previousContents = GENERATED_FILES.map(file =>
  readFileSync(file, 'utf8'),
);
runCommand('npm', ['run', 'generate:api']);
runCommand('npm', ['run', 'generate:licences']);
const outdatedFiles = GENERATED_FILES.filter(
  (file, index) => readFileSync(file, 'utf8') !== previousContents[index],
);

assert.deepEqual(
  outdatedFiles,
  [],
  `Commit the regenerated ${outdatedFiles.join(' and ')}`,
);
console.log('The generated files are up to date');
