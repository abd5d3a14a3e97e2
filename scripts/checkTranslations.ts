/** Fails on a missing, unexpected or unused key, a missing plural form or a mismatched placeholder. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getIntlLocale, languages } from '../src/i18n/languages';
import { resources } from '../src/i18n/resources';
import {
  findTranslationProblems,
  findUnusedKeys,
  flattenMessages,
} from './translationProblems';

const sourceText = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter(filePath => /(?<!\.test|\.gen)\.tsx?$/.test(filePath))
  .map(filePath => readFileSync(path.join('src', filePath), 'utf8'))
  .join('\n');
const reference = flattenMessages(resources.en.translation);

const problems = [
  ...languages.flatMap(language =>
    findTranslationProblems(
      reference,
      flattenMessages(resources[language].translation),
      getIntlLocale(language),
    ).map(problem => `${language} ${problem}`),
  ),
  ...findUnusedKeys(reference, sourceText).map(key => `en ${key}: unused`),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
