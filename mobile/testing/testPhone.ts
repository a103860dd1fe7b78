import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { createRuntime, type Runtime } from '@/lib/createRuntime';
import type { QueueKind } from '@/lib/queue/types';
import { syncTrips } from '@/lib/trips/syncTrips';
import { receiptKind } from '@/lib/trips/receipts';
import { selectScope } from '@/store/selectors';
import { memoryDevice } from './memoryDevice';

/** `portal` is a hotel's Wi-Fi page; with `losing-answers`, requests arrive but their answers do not. */
export type Signal = 'up' | 'cut' | 'portal' | 'losing-answers';

const PORTAL_ANSWER =
  'HTTP/1.1 200 OK\r\ncontent-type: text/html\r\nconnection: close\r\n\r\n<h1>Hotel Wi-Fi</h1>';

/** The app without screens, over memory, reaching the server through a connection that can be spoiled. */
export class TestPhone {
  readonly device = memoryDevice();
  app!: Runtime;
  /** The server's address as this phone knows it. */
  server = '';
  private signal: Signal = 'up';
  private stops: (() => void)[] = [];
  private readonly sockets = new Set<Socket>();
  private readonly relay = createServer((socket) => this.carry(socket));

  constructor(
    private readonly serverUrl: string,
    private readonly kinds: QueueKind[] = [],
  ) {}

  get state() {
    return this.app.store.getState();
  }

  get scope() {
    return selectScope(this.state);
  }

  /** Starts the app, or kills it and starts it again over the same storage. */
  async start(): Promise<this> {
    if (!this.relay.listening) await once(this.relay.listen(0, '127.0.0.1'), 'listening');
    this.server = `http://127.0.0.1:${(this.relay.address() as AddressInfo).port}`;
    this.kill();
    const kinds = [receiptKind, ...this.kinds];
    this.app = createRuntime({
      device: this.device,
      kinds,
      newId: randomUUID,
      defaultServer: '',
      allowPlainHttp: false,
    });
    await this.app.session.restore();
    this.stops = [this.app.start(), syncTrips(this.app), () => this.app.reads.client.clear()];
    return this;
  }

  setSignal(signal: Signal): void {
    this.signal = signal;
    this.sockets.forEach((socket) => socket.destroy());
    this.app.catchUp();
  }

  close(): void {
    this.kill();
    this.sockets.forEach((socket) => socket.destroy());
    this.relay.close();
  }

  kill(): void {
    this.stops.splice(0).forEach((stop) => stop());
  }

  private carry(phone: Socket): void {
    this.sockets.add(phone);
    phone.on('error', () => phone.destroy()).on('close', () => this.sockets.delete(phone));
    if (this.signal === 'cut') return void phone.destroy();
    if (this.signal === 'portal') return void phone.once('data', () => phone.end(PORTAL_ANSWER));
    const server = connect(Number(new URL(this.serverUrl).port), '127.0.0.1');
    server.on('error', () => phone.destroy());
    phone.on('close', () => server.destroy()).pipe(server);
    if (this.signal === 'up') server.pipe(phone);
    else server.on('data', () => phone.destroy());
  }
}
