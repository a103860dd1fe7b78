import { get as httpGet, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import { get as httpsGet } from 'node:https';
import { TLSSocket } from 'node:tls';

const TIMEOUT_MS = 10_000;

export interface ShownCertificate {
  validFrom: number;
  validUntil: number;
  /** Why a client would refuse it. */
  refusal: string | undefined;
}

export interface KnockAnswer {
  status?: number;
  headers?: IncomingHttpHeaders;
  certificate?: ShownCertificate;
  /** The system's code for why there was no answer. */
  failure?: string;
}

function certificateOf(socket: TLSSocket): ShownCertificate {
  const shown = socket.getPeerCertificate();
  const refusal = socket.authorized ? undefined : String(socket.authorizationError);
  return { validFrom: Date.parse(shown.valid_from), validUntil: Date.parse(shown.valid_to), refusal };
}

/** One GET that follows no redirect. It carries no secret, so it goes past a bad certificate in order to describe it. */
export function knock(url: string, headers: Record<string, string> = {}): Promise<KnockAnswer> {
  const get = url.startsWith('https:') ? httpsGet : httpGet;
  return new Promise((resolve) => {
    const answered = ({ statusCode: status, headers, socket }: IncomingMessage): void => {
      resolve({
        status,
        headers,
        certificate: socket instanceof TLSSocket ? certificateOf(socket) : undefined,
      });
      socket.destroy();
    };
    get(url, { headers, agent: false, rejectUnauthorized: false, signal: AbortSignal.timeout(TIMEOUT_MS) })
      .on('response', answered)
      .on('upgrade', answered)
      .on('error', ({ code = 'EIO' }: NodeJS.ErrnoException) =>
        resolve({ failure: code === 'ABORT_ERR' ? 'ETIMEDOUT' : code }),
      );
  });
}

/** Something listens there, and has no certificate to show for the name. */
export const lacksCertificate = ({ failure = '' }: KnockAnswer): boolean =>
  /^(EPROTO$|ERR_SSL)/.test(failure);
