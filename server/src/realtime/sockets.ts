import type { Server } from 'node:http';
import type { Socket } from 'socket.io';
import { resolveViewer, type Viewer } from '../access/viewer';
import { answerFor } from '../platform/errorAnswers';
import { refusalLimiter } from '../platform/floodLimits';
import type { Services } from '../platform/services';
import { hintFromOtherProcesses } from './hints';
import { accountRoom, officeRoom, sessionRoom } from './rooms';

/** Call it for each event: the session or the representation may have ended since the socket connected. */
export function viewerOfSocket(services: Services, socket: Socket, actingAs?: unknown): Promise<Viewer> {
  return resolveViewer(services, socket.handshake.auth.token, actingAs);
}

async function shareBetweenProcesses(
  { io, log }: Services,
  databaseUrl: string,
): Promise<() => Promise<void>> {
  const [{ createAdapter }, { openPool, releaseDropped }] = await Promise.all([
    import('@socket.io/postgres-adapter'),
    import('../platform/postgres'),
  ]);
  const errorHandler = (err: Error): void => log.warn({ err }, 'socket relay interrupted');
  const pool = openPool(databaseUrl, 4, errorHandler);
  // The adapter never gives back its listening connection, so each restart of PostgreSQL would cost the pool one.
  releaseDropped(pool);
  // The adapter loses a message of exactly its default threshold, which is PostgreSQL's own limit.
  io.adapter(
    createAdapter(pool, { payloadThreshold: 7000, tableName: 'socket_io_attachments', errorHandler }),
  );
  return () => pool.end();
}

/** As for the API, a proxy's word counts for one hop. */
function addressOf({ config }: Services, { handshake }: Socket): string {
  const forwarded = config.behindProxy && String(handshake.headers['x-forwarded-for'] ?? '');
  return (forwarded && forwarded.split(',').at(-1)?.trim()) || handshake.address;
}

/** Lets signed-in sockets connect, and returns what closes them. */
export async function acceptSockets(services: Services, server: Server): Promise<() => Promise<void>> {
  const { io, config } = services;
  const closeRelay = config.databaseUrl
    ? await shareBetweenProcesses(services, config.databaseUrl)
    : undefined;
  io.attach(server);
  hintFromOtherProcesses(services);

  const limited = refusalLimiter();
  io.use((socket, next) => {
    viewerOfSocket(services, socket).then(
      (viewer) => {
        socket.data = viewer;
        next();
      },
      (error: unknown) => {
        const { body } = answerFor(config.rateLimits ? limited(addressOf(services, socket), error) : error);
        next(Object.assign(new Error(body.message), { data: body }));
        // Once the refusal has been written. Left open, the connection could go on trying tokens.
        setImmediate(() => socket.conn.close());
      },
    );
  });

  io.on('connection', (socket) => {
    const { accountId, sessionId, teamId, isOffice } = socket.data as Viewer;
    void socket.join([
      accountRoom(accountId),
      sessionRoom(sessionId),
      ...(isOffice ? [officeRoom(teamId)] : []),
    ]);
    // A session that ended between the check and the join would otherwise keep its socket.
    viewerOfSocket(services, socket).catch(() => socket.disconnect(true));
  });

  return async () => {
    await io.of('/').adapter.close();
    await closeRelay?.();
  };
}
