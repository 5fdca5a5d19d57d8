import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { createTemporaryDirectory } from '../node/createTemporaryDirectory';
import { createLoopbackAccount, type WebDavServer } from './startWebDavServer';

/** Serves a temporary directory with `rclone serve webdav`, which must be on PATH. */
export async function startRcloneServer(): Promise<Pick<WebDavServer, 'account' | 'stop'>> {
  const { userName, password } = createLoopbackAccount(0);
  const options = ['--addr', '127.0.0.1:0', '--config', '', '--user', userName, '--pass', password];
  const child = spawn('rclone', ['serve', 'webdav', createTemporaryDirectory(), ...options]);

  const port = await new Promise<number>((resolve, reject) => {
    let output = '';
    child.stderr.on('data', (chunk) => {
      output += chunk;
      const match = /127\.0\.0\.1:(\d+)\//.exec(output);
      if (match) resolve(Number(match[1]));
    });
    child.on('error', reject).on('exit', () => reject(new Error(`rclone exited: ${output}`)));
  });

  return {
    account: createLoopbackAccount(port),
    async stop() {
      child.kill();
      await once(child, 'exit');
    },
  };
}
