import { once } from 'node:events';
import { createServer, request as forward, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';

/**
 * - `cut`: every connection drops.
 * - `portal`: a hotel's Wi-Fi page answers everything with 200 and HTML.
 * - `silent`: requests are taken and never answered.
 * - `losing-answers`: requests reach the server, and its answers are lost.
 */
export type NetworkState = 'up' | 'cut' | 'portal' | 'silent' | 'losing-answers';

const PORTAL_PAGE = '<!doctype html><title>Hotel Wi-Fi</title><h1>Accept the terms to go online</h1>';
const isLoopback = (host: string): boolean => ['127.0.0.1', 'localhost'].includes(host);

/**
 * The only way out of one test browser: a proxy that carries its pages, service worker and sockets alike.
 * It connects to nothing but loopback.
 */
export class Network {
  /** Added to every request, for a slow connection. */
  delayMs = 0;
  private state: NetworkState = 'up';
  private readonly sockets = new Set<Duplex>();
  private readonly proxy = createServer((request, response) => {
    setTimeout(() => this.relay(request, response), this.delayMs);
  })
    .on('connection', (socket) => this.track(socket))
    .on('connect', (request, socket) => this.tunnel(request, socket));

  async open(): Promise<this> {
    await once(this.proxy.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  get address(): string {
    return `http://127.0.0.1:${(this.proxy.address() as AddressInfo).port}`;
  }

  /** Open connections do not survive a change, as they would not on a phone. */
  set(state: NetworkState): void {
    if (state === this.state) return;
    this.state = state;
    for (const socket of this.sockets) socket.destroy();
  }

  close(): void {
    this.set('cut');
    this.proxy.close();
  }

  private track(socket: Duplex): void {
    this.sockets.add(socket);
    socket.on('error', () => socket.destroy()).on('close', () => this.sockets.delete(socket));
  }

  private relay(request: IncomingMessage, response: ServerResponse): void {
    const { state } = this;
    const url = new URL(request.url ?? '', 'http://unknown');
    if (state === 'silent' || response.destroyed) return;
    if (state === 'cut' || !isLoopback(url.hostname)) return void response.destroy();
    if (state === 'portal')
      return void response.writeHead(200, { 'content-type': 'text/html' }).end(PORTAL_PAGE);

    const outgoing = forward(
      url,
      { method: request.method, headers: request.headers, agent: false },
      (answer) => {
        if (state === 'losing-answers') return void response.destroy();
        answer
          .on('error', () => response.destroy())
          .pipe(response.writeHead(answer.statusCode ?? 502, answer.rawHeaders));
      },
    );
    response.on('close', () => outgoing.destroy());
    request.pipe(outgoing.on('error', () => response.destroy()));
  }

  private tunnel(request: IncomingMessage, browser: Duplex): void {
    const { hostname, port } = new URL(`http://${request.url}`);
    if (this.state === 'silent') return;
    if (this.state !== 'up' || !isLoopback(hostname)) return void browser.destroy();

    const server = connect(Number(port), hostname, () => {
      browser.write('HTTP/1.1 200 Connection Established\r\n\r\n');
      browser.pipe(server).pipe(browser);
    });
    this.track(server);
    server.on('close', () => browser.destroy());
    browser.on('close', () => server.destroy());
  }
}
