import { SESSION_EXPIRED } from '@crew-travel/contract/common/protocol';

const OFFLINE_WORDS = 'This needs a connection. Check yours and try again.';

/** Every failure of a call to the server. `status` is 0 when there was no valid answer. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
    /** The whole answer, for errors that carry more, such as the other side of a conflict. */
    readonly body: unknown = undefined,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function offlineError(): ApiError {
  return new ApiError(0, 'offline', OFFLINE_WORDS);
}

/** A proxy in front of the server has a smaller limit than the server itself. */
export function tooLargeError(): ApiError {
  return new ApiError(
    413,
    'tooLarge',
    'This is too large for the proxy in front of the server. Send a smaller file, or ask whoever runs the server to raise its upload limit.',
  );
}

export function expiredError(): ApiError {
  return new ApiError(401, SESSION_EXPIRED, 'Your session has ended. Sign in again to continue.');
}

export function errorFromAnswer(status: number, body: unknown): ApiError {
  const { code, message, fields } = (body ?? {}) as Partial<Pick<ApiError, 'code' | 'message' | 'fields'>>;
  const fallback = 'The server had a problem. Try again in a moment.';
  return new ApiError(status, code ?? 'serverError', message ?? fallback, fields, body);
}

export function isOffline(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'offline';
}

/** The server understood and said no, so sending the same again would not help. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function errorWords(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong on this device. Try again.';
}

/** Messages by field name, to show beside a form's fields. */
export function fieldErrors(error: unknown): Record<string, string> {
  return error instanceof ApiError ? error.fields : {};
}
