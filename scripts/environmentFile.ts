import { existsSync } from 'node:fs';

/** Adds the optional `.env` to `process.env`. Variables that are already set win. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
}
