/** Starts the development server, Metro and the browser preview. Ctrl-C stops all three. */
import concurrently from 'concurrently';

import { loadEnvironmentFile } from './environmentFile';

loadEnvironmentFile();

const serverPort = process.env.LISTEN_ADDRESS?.split(':').at(-1) ?? '8080';
const previewPort = process.env.PREVIEW_PORT ?? '5173';

const { commands, result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev' },
    { name: 'metro', command: 'react-native start --no-interactive' },
    {
      name: 'preview',
      command: `vite dev/ --port ${previewPort} --strictPort --logLevel warn`,
      env: { VITE_SERVER_URL: `http://127.0.0.1:${serverPort}` },
    },
  ],
  {
    killOthersOn: ['failure', 'success'],
    padPrefix: true,
    prefixColors: ['cyan', 'magenta', 'green'],
  },
);

commands[0]?.stdout.subscribe(output => {
  if (output.includes('listening on')) {
    console.log(`
  Preview        http://localhost:${previewPort}/
  Staff sign-in  Settings, then long-press the version
  Logins         dev/logins.json
`);
  }
});

result.catch(() => {
  process.exitCode = 1;
});
