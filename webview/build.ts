import path from 'node:path';

import { buildPages } from './buildPages';

const projectDirectory = path.resolve(__dirname, '..');

buildPages({
  townDirectory:
    process.env.TOWN_DIRECTORY ?? path.join(projectDirectory, 'town'),
  outputDirectory: path.join(projectDirectory, 'build/assets/webview'),
}).catch((error: unknown) => {
  console.error(`Cannot build the web view pages: ${String(error)}`);
  process.exitCode = 1;
});
