import { verify, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';
import type { Json } from '../apiClient';

export const MAX_PAYLOAD_BYTES = 4096;

export interface ReceivedPush {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
  replaceId: string;
  /** APNs only. */
  timeSensitive?: boolean;
  /** Web Push only: the text that the service worker is handed, and how long the service would keep it. */
  payload?: string;
  lifeSeconds?: number;
}

export interface Outage {
  status: number;
  retryAfterSeconds?: number;
}

/** What the stand-ins know of the phones, and what they were sent. */
export class Phones {
  readonly received: ReceivedPush[] = [];
  /** What would start a closed app, with the data that it would be given. */
  readonly wakes: { token: string; data: Record<string, string> }[] = [];
  /** Each token that was issued, with the APNs environment that it belongs to. */
  readonly issued = new Map<string, string>();
  readonly uninstalled = new Set<string>();
  /** The answers that a token's next pushes get. */
  readonly outages = new Map<string, Outage[]>();
  readonly refusals: string[] = [];

  constructor(readonly nowMs: () => number = Date.now) {}
}

export interface Listening {
  url: string;
  stop(): Promise<void>;
}

export async function listenOnLoopback(server: Server): Promise<Listening> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      const closed = once(server.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}

/** The header and claims of a JWT, or undefined unless this key signed it. */
export function verifiedJwt(jwt: string, key: KeyObject): Json {
  const [header = '', claims = '', signature = ''] = jwt.split('.');
  const signed = Buffer.from(`${header}.${claims}`);
  if (!verify('sha256', signed, { key, dsaEncoding: 'ieee-p1363' }, Buffer.from(signature, 'base64url')))
    return undefined;
  return Object.assign(
    {},
    ...[header, claims].map((part) => JSON.parse(Buffer.from(part, 'base64url').toString())),
  );
}
