/** Fails when the code generated from `server/openapi.yaml` is out of date, and updates it. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { runCommand } from './runCommand';

const GENERATED_FILES = [
  'server/internal/httpapi/api/api.gen.go',
  'src/api/schema.gen.ts',
];

const previousContents = GENERATED_FILES.map(file =>
  readFileSync(file, 'utf8'),
);
runCommand('npm', ['run', 'generate:api']);
const outdatedFiles = GENERATED_FILES.filter(
  (file, index) => readFileSync(file, 'utf8') !== previousContents[index],
);

assert.deepEqual(
  outdatedFiles,
  [],
  `Commit the regenerated ${outdatedFiles.join(' and ')}`,
);
console.log('The generated code matches server/openapi.yaml');
