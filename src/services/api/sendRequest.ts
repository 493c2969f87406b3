import {
  fetchBaseQuery,
  type BaseQueryApi,
  type FetchArgs,
} from '@reduxjs/toolkit/query';
import { i18n } from '../../i18n/i18n';
import { fetchBufferedResponse } from './fetchBufferedResponse';
import { toRequestFailure, type RequestFailure } from './requestFailure';

const REQUEST_TIMEOUT_MS = 20_000;

export const NOT_MODIFIED_STATUS = 304;

export interface ApiSettings {
  apiBaseUrl: string;
}

export interface HttpRequest extends FetchArgs {
  token: string | null;
  /** Sent as `If-None-Match`. */
  etag?: string;
  queryApi: BaseQueryApi;
}

export interface HttpResult {
  status?: number;
  data?: unknown;
  etag?: string;
  failure?: RequestFailure;
  /** The server's clock less the phone's, when the response arrived. */
  clockOffsetMs?: number;
}

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** The server reads a list of objects, such as a quote's `children`, as JSON. */
export function buildUrl({ url, params = {} }: FetchArgs): string {
  const entries = Object.entries<unknown>(params)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]);
  return entries.length > 0 ? `${url}?${new URLSearchParams(entries)}` : url;
}

export async function sendRequest(request: HttpRequest): Promise<HttpResult> {
  const { method, body, headers, token, etag, queryApi } = request;
  const fetchQuery = fetchBaseQuery({
    baseUrl: (queryApi.extra as ApiSettings).apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    fetchFn: fetchBufferedResponse,
  });
  const { data, error, meta } = await fetchQuery(
    {
      url: buildUrl(request),
      method,
      body,
      headers: {
        ...headers,
        'Accept-Language': i18n.language,
        'If-None-Match': etag,
        ...buildAuthHeaders(token),
      },
      validateStatus: ({ ok, status }) => ok || status === NOT_MODIFIED_STATUS,
    },
    queryApi,
    {},
  );

  const response = meta?.response;
  const serverTime = response?.headers.get('Server-Time');
  return {
    status: response?.status,
    data,
    etag: response?.headers.get('ETag') ?? undefined,
    failure: error && toRequestFailure(error.data),
    clockOffsetMs: serverTime ? Date.parse(serverTime) - Date.now() : undefined,
  };
}
