import { ACTING_AS_HEADER } from '@crew-travel/contract/common/protocol';
import { io, type Socket } from 'socket.io-client';

/** Tests look at whatever the server sent, so answers are left untyped. */
export type Json = ReturnType<typeof JSON.parse>;

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else the text. */
  body: Json;
  bytes: Buffer;
}

/** The real API over HTTP, as one account. Paths leave out /api. `send` gives any answer; the rest throw on a refusal. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
    private readonly actingAsId?: string,
  ) {}

  actingAs(personId: string): ApiClient {
    return new ApiClient(this.url, this.token, personId);
  }

  async send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Answer> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.url}/api${path.replace(/^\/api(?=\/)/, '')}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(this.actingAsId && { [ACTING_AS_HEADER]: this.actingAsId }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const parsed = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: parsed ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  get = (path: string): Promise<Json> => this.succeed('GET', path);
  post = (path: string, body?: unknown): Promise<Json> => this.succeed('POST', path, body);
  put = (path: string, body?: unknown): Promise<Json> => this.succeed('PUT', path, body);
  patch = (path: string, body?: unknown): Promise<Json> => this.succeed('PATCH', path, body);
  delete = (path: string): Promise<Json> => this.succeed('DELETE', path);

  /** A connected socket that does not reconnect. It closes with the server. */
  connect(): Promise<Socket> {
    const socket = io(this.url, {
      auth: { token: this.token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket));
      socket.once('connect_error', reject);
    });
  }

  private async succeed(method: string, path: string, body?: unknown): Promise<Json> {
    const answer = await this.send(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path} gave ${answer.status}: ${answer.bytes.toString()}`);
    return answer.body;
  }
}

export function fileForm(contents: Uint8Array | string, name: string, type = ''): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(contents)], { type }), name);
  return form;
}
