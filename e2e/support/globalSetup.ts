import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
  SERVER_EXECUTABLE,
} from './paths';

const runCommand = promisify(execFile);

async function buildServer() {
  await runCommand('go', ['build', '-o', SERVER_EXECUTABLE, './dev'], {
    cwd: SERVER_DIRECTORY,
  });
}

async function buildPreview() {
  await runCommand('npm', ['run', 'build:preview'], { cwd: PROJECT_DIRECTORY });
}

/** Builds the server and the preview once, and serves the preview on a free port. */
export default async function setUpTestRun() {
  await Promise.all([buildServer(), buildPreview()]);

  const { preview } = await import('vite');
  const previewServer = await preview({
    root: path.join(PROJECT_DIRECTORY, 'dev'),
    logLevel: 'error',
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.PREVIEW_URL = previewServer.resolvedUrls?.local[0];
  return () => previewServer.close();
}
