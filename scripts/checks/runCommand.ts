import { execFileSync } from 'node:child_process';

/** Returns the command's standard output. Throws, with its standard error, when it fails. */
export function runCommand(
  command: string,
  commandArguments: string[],
): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}
