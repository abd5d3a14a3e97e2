import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import axios from 'axios';

import { SERVER_DIRECTORY, SERVER_EXECUTABLE } from './paths';

/** `minimal` has the logins, shelters and hazard maps; `sample` adds broadcasts. */
export type Seed = 'minimal' | 'sample';

export type Scenario = 'no-warnings' | 'typhoon' | 'upstream-error';

/** The development server on a free port, with its own database and storage. */
export class TestServer {
  private constructor(
    readonly url: string,
    private readonly child: ChildProcessWithoutNullStreams,
    private readonly logLines: string[],
  ) {}

  static async start(seed: Seed): Promise<TestServer> {
    const child = spawn(SERVER_EXECUTABLE, ['-temporary', `-seed=${seed}`], {
      cwd: SERVER_DIRECTORY,
      // Without REDIS_URL each server gets its own in-process Redis.
      env: {
        ...process.env,
        LISTEN_ADDRESS: '127.0.0.1:0',
        REDIS_URL: undefined,
      },
    });
    const logLines: string[] = [];
    const url = await new Promise<string>((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        createInterface(stream).on('line', line => {
          logLines.push(line);
          const address = /listening on (http:\/\/[\d.:]+)/.exec(line)?.[1];
          if (address) {
            resolve(address);
          }
        });
      }
      child.on('error', reject);
      child.on('close', exitCode =>
        reject(
          new Error(
            `The server exited with code ${exitCode}:\n${logLines.join('\n')}`,
          ),
        ),
      );
    });
    return new TestServer(url, child, logLines);
  }

  getLog(): string {
    return this.logLines.join('\n');
  }

  /** Switches what the stand-in weather and outage feeds report. */
  async setScenario(name: Scenario): Promise<void> {
    await axios.post(`${this.url}/dev/scenario`, { name }, { proxy: false });
  }

  /** Shuts the server down and waits until it has dropped its database. */
  async stop(): Promise<void> {
    if (this.child.exitCode === null && this.child.signalCode === null) {
      this.child.kill('SIGTERM');
      await once(this.child, 'close');
    }
  }
}
