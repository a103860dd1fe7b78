import type { SignedIn } from '@crew-travel/contract/people/accounts';
import axios from 'axios';
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

export const PASSWORD = 'pit lane at dawn';

type Json = ReturnType<typeof JSON.parse>;

export interface Office {
  call(method: string, path: string, body?: unknown): Promise<Json>;
  /** Invites someone, who accepts. Crew unless `details` says otherwise. */
  addMember(displayName: string, details?: object): Promise<SignedIn>;
}

export interface RealServer {
  url: string;
  /** A new team; gives its coordinator. */
  newOffice(): Promise<Office>;
  signIn(email: string): Promise<SignedIn>;
  passTime(ms: number): Promise<void>;
  stop(): Promise<void>;
}

/** Starts the real server, with empty data, on a free loopback port. */
export async function startRealServer(): Promise<RealServer> {
  const root = path.join(__dirname, '../..');
  const child = fork(path.join(root, 'server/testing/serveForApp.ts'), {
    cwd: root,
    execArgv: ['--import', 'tsx'],
  });
  const reply = async (): Promise<Json> => (await once(child, 'message'))[0];
  const { url } = await reply();

  async function call(token: string, method: string, route: string, data?: unknown): Promise<Json> {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const answer = await axios.request({
      method,
      url: `${url}/api${route}`,
      data,
      headers,
      validateStatus: null,
    });
    if (answer.status >= 300) throw new Error(`${method} ${route}: ${JSON.stringify(answer.data)}`);
    return answer.data;
  }

  return {
    url,
    signIn: (email) => call('', 'POST', '/auth/login', { email, password: PASSWORD }),
    async newOffice() {
      child.send({});
      const { token } = await reply();
      return {
        call: (method, route, body) => call(token, method, route, body),
        async addMember(displayName, details) {
          const person = { email: `${randomUUID()}@team.example`, displayName, role: 'crew', ...details };
          const invite = await call(token, 'POST', '/invites', person);
          return call('', 'POST', '/auth/accept-invite', { token: invite.token, password: PASSWORD });
        },
      };
    },
    async passTime(passMs) {
      child.send({ passMs });
      await reply();
    },
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
