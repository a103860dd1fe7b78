import type { SignedIn } from '@crew-travel/contract/people/accounts';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');

/** The real server, in a process that a test can kill and start again on the same data and port. */
export class CrowdServer {
  url = '';
  private child!: ChildProcess;
  private readonly dataDir = mkdtempSync(path.join(tmpdir(), 'crew-travel-'));

  async start(): Promise<this> {
    const env = {
      ...process.env,
      DATABASE_URL: undefined,
      DATA_DIR: this.dataDir,
      PORT: this.url ? new URL(this.url).port : '0',
    };
    this.child = fork(path.join(ROOT, 'server/testing/serveCrowds.ts'), {
      cwd: ROOT,
      env,
      execArgv: ['--import', 'tsx'],
    });
    this.url = (await once(this.child, 'message'))[0].url;
    return this;
  }

  /** A new team and weekend, with this many people signed in and messages written. */
  async newCrowd(
    size: number,
    messages = 0,
  ): Promise<{ weekendId: string; officeToken: string; members: SignedIn[] }> {
    this.child.send({ size, messages });
    return (await once(this.child, 'message'))[0];
  }

  async kill(): Promise<void> {
    this.child.kill('SIGKILL');
    await once(this.child, 'exit');
  }

  async discard(): Promise<void> {
    await this.kill();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
