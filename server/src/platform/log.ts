import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

export type Log = Logger;

/** Drivers and mail servers quote the values that they refuse, so an error's message is never logged. */
function withoutValues(error: Error & { code?: string }): object {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  const isOurMistake = error instanceof TypeError || error instanceof ReferenceError;
  return { type: error.name, code: error.code, message: isOurMistake ? error.message : undefined, frames };
}

/** The compressor reports a phone that leaves in mid-answer as an error, which for an operator it is not. */
const isHangUp = (logged: unknown): boolean =>
  logged instanceof Error && logged.message === 'premature close';

/** JSON lines. Log ids and route patterns, never addresses, names, tokens or users' text. */
export function openLog(config: Config, destination?: DestinationStream): Log {
  return pino(
    {
      level: config.logLevel,
      serializers: { err: withoutValues, req: () => undefined },
      hooks: {
        logMethod(entry, write) {
          if (!isHangUp(entry[0])) write.apply(this, entry);
        },
      },
    },
    destination,
  );
}
