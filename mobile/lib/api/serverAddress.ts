import { ApiError } from './errors';

// Matched by hand because React Native's URL accepts almost anything.
const ADDRESS = /^(?:(https?):\/\/)?([\p{L}\p{N}.-]+|\[[\da-f:]+\])(?::(\d{1,5}))?(?:[/?#].*)?$/u;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const DEFAULT_PORT: Record<string, string> = { http: '80', https: '443' };

function refuse(message: string): never {
  throw new ApiError(400, 'badServer', message, { server: message });
}

/** The origin of an address as people type or paste it. Plain http is for loopback and development builds. */
export function serverOrigin(typed: string, allowPlainHttp: boolean): string {
  const [, typedScheme, host, port] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) refuse('Enter your team’s server, such as travel.example.com.');
  const isLoopback = LOOPBACK.test(host);
  const scheme = typedScheme ?? (isLoopback ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback && !allowPlainHttp) {
    refuse('This address is not encrypted. Use one that starts with https.');
  }
  return `${scheme}://${host}${port && port !== DEFAULT_PORT[scheme] ? `:${port}` : ''}`;
}

export function serverName(origin: string): string {
  return origin.replace(/^https:\/\//, '');
}
