import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const SERVER_EXECUTABLE = path.join(
  PROJECT_DIRECTORY,
  'build/dev-server',
);

/** Returns the absolute path of a sample recording or hazard map in `dev/seed`. */
export function getSeedFilePath(fileName: string): string {
  return path.join(PROJECT_DIRECTORY, 'dev/seed', fileName);
}
