/** Fails a native release build whose SERVER_URL is missing or not HTTPS. */
import { getReleaseServerUrl } from '../src/services/native/serverUrl';
import { loadEnvironmentFile } from './environmentFile';

loadEnvironmentFile();
console.log(`SERVER_URL is ${getReleaseServerUrl(process.env.SERVER_URL)}`);
