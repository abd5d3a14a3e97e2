/** Captures the screens in `e2e/screens` into `build/screenshots`. See docs/development.md. */
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { screenshotOptionsSchema } from '../e2e/support/screenshotOptions';
import { languages } from '../src/i18n/languages';

const { values } = parseArgs({
  options: {
    area: { type: 'string', default: '.*' },
    state: { type: 'string', default: '.*' },
    language: { type: 'string', default: 'ja,en,vi' },
    theme: { type: 'string', default: 'light,dark' },
    size: { type: 'string', default: 'regular,small' },
    full: { type: 'boolean', default: false },
    workers: { type: 'string', default: '50%' },
  },
});

const options = screenshotOptionsSchema.parse({
  languages: values.language === 'all' ? languages : values.language.split(','),
  themes: values.theme.split(','),
  sizes: values.size.split(','),
  isFullHeight: values.full,
});

const toPattern = (list: string) => `(${list.replaceAll(',', '|')})`;

const { status } = spawnSync(
  'playwright',
  [
    'test',
    '--project=screenshots',
    `--workers=${values.workers}`,
    `--grep= ${toPattern(values.area)}/${toPattern(values.state)} in `,
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) },
  },
);
process.exitCode = status ?? 1;
