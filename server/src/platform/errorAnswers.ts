import type { RefusalBody } from '@crew-travel/contract/common/schemas';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { Refusal } from './refusal';

const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR\w*|ENOSPC|EDQUOT|53100)$/;
const DATABASE_UNAVAILABLE =
  /^(SQLITE_BUSY\w*|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08\w{3}|57P0\d|53300|40P01)$/;
const CONNECTION_LOST = /Connection terminated|connection error|timeout exceeded when trying to connect/;

const FRAMEWORK_REFUSALS: Record<number, RefusalBody> = {
  413: { code: 'tooLarge', message: 'This is larger than the server accepts.' },
  415: { code: 'unsupportedType', message: 'The server does not accept this type of content here.' },
  429: { code: 'tooManyRequests', message: 'Too many requests. Wait a minute, then try again.' },
};

function invalidInput(fields: Record<string, string>, code = 'invalidInput'): RefusalBody {
  const [field, message] = Object.entries(fields)[0] ?? ['body', 'Invalid input.'];
  return { code, message: `${field}: ${message}`, fields };
}

/** Turns anything thrown into the answer for it. A status of 500 or more is a fault worth logging. */
export function answerFor(error: unknown): { status: number; body: RefusalBody } {
  if (error instanceof Refusal) {
    return { status: error.status, body: { code: error.code, message: error.message, ...error.details } };
  }
  if (error instanceof FieldError) {
    return { status: 400, body: invalidInput({ [error.field]: error.message }, error.code) };
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message = 'Invalid input.' } of error.validation.slice(0, 50)) {
      fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
    }
    return { status: 400, body: invalidInput(fields) };
  }
  const {
    statusCode = 500,
    code = '',
    message = '',
  } = error as { statusCode?: number; code?: string; message?: string };
  if (statusCode < 500) {
    const unreadable = { code: 'invalidRequest', message: `The request could not be read. ${message}` };
    return { status: statusCode, body: FRAMEWORK_REFUSALS[statusCode] ?? unreadable };
  }
  if (DISK_FULL.test(code)) {
    const full = "The server's disk is full or failing, so this was not saved. Tell its operator.";
    return { status: 507, body: { code: 'storageFull', message: full } };
  }
  if (DATABASE_UNAVAILABLE.test(code) || CONNECTION_LOST.test(message)) {
    const away = 'The server cannot reach its storage just now. Try again in a moment.';
    return { status: 503, body: { code: 'unavailable', message: away } };
  }
  return {
    status: 500,
    body: { code: 'serverFault', message: 'Something went wrong on the server. Try again.' },
  };
}
