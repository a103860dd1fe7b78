import { EPOCH_HEADER, ZONE_RULES_HEADER } from '@crew-travel/contract/common/protocol';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { errorFromAnswer, offlineError, tooLargeError } from './errors';

export interface Answer {
  status: number;
  data: unknown;
  etag: string | null;
  zoneRules: string | null;
}

export interface TransportEvents {
  answered(server: string, epoch: string): void;
  lost(server: string): void;
}

export type Transport = (server: string, request: AxiosRequestConfig) => Promise<Answer>;

function errorBody(data: unknown, { responseType }: AxiosRequestConfig): unknown {
  if (responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
  } catch {
    return undefined;
  }
}

/** The app has no cookies, and looking for one would hold up each request. */
const SETTINGS = { validateStatus: null, allowAbsoluteUrls: false, withXSRFToken: false };

const textOf = (header: unknown): string | null => (typeof header === 'string' ? header : null);

/** Sends one request. Only an answer that carries our server's header counts as an answer. */
export function createTransport(events: TransportEvents): Transport {
  let instance: AxiosInstance | undefined;

  return async (server, request) => {
    let response;
    try {
      // Loaded on first use: the stored plan is on screen before any of this is needed.
      instance ??= (await import('axios')).default.create(SETTINGS);
      response = await instance.request<unknown>({ ...request, baseURL: `${server}/api` });
    } catch {
      if (request.signal?.aborted) throw offlineError();
    }
    const epoch: unknown = response?.headers[EPOCH_HEADER];
    if (response?.status === 413 && typeof epoch !== 'string') throw tooLargeError();
    if (!response || typeof epoch !== 'string') {
      events.lost(server);
      throw offlineError();
    }
    events.answered(server, epoch);
    if (response.status >= 400) throw errorFromAnswer(response.status, errorBody(response.data, request));
    const { status, data, headers } = response;
    return { status, data, etag: textOf(headers.etag), zoneRules: textOf(headers[ZONE_RULES_HEADER]) };
  };
}
