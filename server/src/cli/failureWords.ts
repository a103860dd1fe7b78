import { SettingsError } from '../platform/config';
import { Refusal } from '../platform/refusal';
import { CommandError } from './command';

interface SystemError extends Error {
  code?: string;
  syscall?: string;
  /** PostgreSQL sets it on each of its refusals. */
  severity?: string;
}

/** What to tell the operator about a failure that is theirs to mend. Anything else deserves its stack. */
export function failureWords(error: unknown): string | undefined {
  if (error instanceof CommandError || error instanceof SettingsError || error instanceof Refusal) {
    return error.message;
  }
  if (error instanceof AggregateError) return failureWords(error.errors[0]);
  const { code = '', syscall, severity, message } = error as SystemError;

  if (code === 'EADDRINUSE') return `PORT: another program is using it. Choose another. (${message})`;
  if (syscall === 'listen') return `HOST and PORT: the server cannot listen there. (${message})`;
  if (syscall === 'connect' || syscall === 'getaddrinfo') {
    return `No answer from an address in the settings. Check DATABASE_URL and HOST. (${message})`;
  }
  if (severity || /^Connection terminated/.test(message))
    return `DATABASE_URL: PostgreSQL refused. (${message})`;
  if (/^SQLITE_(FULL|IOERR)/.test(code))
    return `The disk is full or failing. Make room on it, then try again. (${message})`;
  if (code.startsWith('SQLITE_'))
    return `The database in DATA_DIR, or in the backup, cannot be used. (${message})`;
  if (code.startsWith('ERR_OSSL'))
    return `TLS_CERT_FILE and TLS_KEY_FILE: these are not a PEM pair. (${message})`;
  if (/^corrupted migrations/.test(message)) {
    return 'This data was written by a newer release. Install that release, or restore an older backup.';
  }
  if (code === 'EACCES')
    return `The server's user is not allowed there. Choose a folder that it can reach and owns. (${message})`;
  if (syscall) return `A file or folder cannot be used. (${message})`;
  return undefined;
}
