import type { AxiosRequestConfig } from 'axios';
import { multipartBody, type UploadFile, type UploadForm } from './multipart';
import type { Answer } from './transport';

const READ_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 30_000;
const FILE_TIMEOUT_MS = 180_000;

export type Params = Record<string, string | number | boolean | undefined>;

export interface CallOptions {
  params?: Params;
  headers?: Record<string, string | undefined>;
  signal?: AbortSignal;
}

/** Calls to one server as one person. Paths may leave out `/api`. */
export interface ApiClient {
  get<T>(path: string, options?: CallOptions): Promise<T>;
  /** Null when the server still has the version named by `etag`. */
  getChanged<T>(
    path: string,
    etag: string | null,
    options?: CallOptions,
  ): Promise<{ value: T; etag: string | null } | null>;
  post<T>(path: string, body?: unknown, options?: CallOptions): Promise<T>;
  put<T>(path: string, body?: unknown, options?: CallOptions): Promise<T>;
  patch<T>(path: string, body?: unknown, options?: CallOptions): Promise<T>;
  delete<T>(path: string, options?: CallOptions): Promise<T>;
  bytes(path: string, options?: CallOptions & { method?: 'GET' | 'POST' }): Promise<Uint8Array<ArrayBuffer>>;
  upload<T>(path: string, file: UploadFile | UploadForm, options?: CallOptions): Promise<T>;
}

export function createClient(
  send: (request: AxiosRequestConfig) => Promise<Answer>,
  newId: () => string,
): ApiClient {
  const call = (path: string, request: AxiosRequestConfig) =>
    send({ timeout: WRITE_TIMEOUT_MS, ...request, url: path.replace(/^\/api(?=\/)/, '') });
  const data = async <T>(path: string, request: AxiosRequestConfig) => (await call(path, request)).data as T;
  const write =
    (method: string) =>
    <T>(path: string, body: unknown = {}, options?: CallOptions) =>
      data<T>(path, { ...options, method, data: body });

  return {
    get: (path, options) => data(path, { ...options, timeout: READ_TIMEOUT_MS }),
    async getChanged<T>(path: string, etag: string | null, options?: CallOptions) {
      const headers = etag ? { 'If-None-Match': etag } : {};
      const answer = await call(path, { ...options, headers, timeout: READ_TIMEOUT_MS });
      return answer.status === 304 ? null : { value: answer.data as T, etag: answer.etag };
    },
    post: write('POST'),
    put: write('PUT'),
    patch: write('PATCH'),
    delete: (path, options) => data(path, { ...options, method: 'DELETE' }),
    bytes: async (path, options) =>
      new Uint8Array(
        await data<ArrayBuffer>(path, {
          ...options,
          data: options?.method === 'POST' ? {} : undefined,
          responseType: 'arraybuffer',
          timeout: FILE_TIMEOUT_MS,
        }),
      ),
    upload(path, file, options) {
      const { body, type } = multipartBody(file, newId());
      const headers = { 'Content-Type': type };
      return data(path, { ...options, method: 'POST', data: body, headers, timeout: FILE_TIMEOUT_MS });
    },
  };
}
