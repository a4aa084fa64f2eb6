import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { ApiError, errorResponseSchema, UnreachableError } from './errors';

const DEFAULT_TIMEOUT_MS = 20_000;

/** The `responseSchema` of a route that answers without a body. */
export const emptyResponseSchema = z.literal('');

export interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  /** An ArrayBuffer is sent as is, and any other value as JSON. */
  body?: unknown;
  responseSchema: z.ZodType<Result>;
  /** With `arraybuffer`, `responseSchema` receives an ArrayBuffer. */
  responseType?: 'arraybuffer';
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface ApiClient {
  readonly baseUrl: string;
  /**
   * Resolves with the validated response body.
   * @throws ApiError if the API answered with an error, and UnreachableError if it did not answer.
   */
  sendRequest<Result>(request: ApiRequest<Result>): Promise<Result>;
}

export interface ApiClientOptions {
  baseUrl: string;
  /** Returns the Bearer token for the next request, or null to send none. */
  getToken?: () => string | null;
  /** Called on a 401 response, with the token that the request carried. */
  onUnauthorized?: (token: string) => void;
  /** Called after each request that was not cancelled. */
  onReachabilityResult?: (isReachable: boolean) => void;
  /** Defaults to axios's adapter for the platform. */
  httpAdapter?: AxiosAdapter;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.baseUrl,
    adapter: options.httpAdapter,
    validateStatus: null,
  });

  async function sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    const token = options.getToken?.();
    try {
      const response = await http.request<unknown>({
        method: request.method,
        url: request.path,
        params: request.query,
        headers: { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) },
        data: request.body,
        responseType: request.responseType,
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        signal: request.signal,
      });
      if (response.status >= 300) throw parseErrorResponse(response);
      const result = request.responseSchema.parse(response.data);
      options.onReachabilityResult?.(true);
      return result;
    } catch (error) {
      if (axios.isCancel(error)) throw error;
      options.onReachabilityResult?.(error instanceof ApiError);
      if (!(error instanceof ApiError)) throw new UnreachableError(error);
      if (error.status === 401 && token) options.onUnauthorized?.(token);
      throw error;
    }
  }

  return { baseUrl: options.baseUrl, sendRequest };
}

/** Throws if the body is not one of the API's error responses. */
function parseErrorResponse({ config, data, status }: AxiosResponse<unknown>): ApiError {
  const body: unknown =
    config.responseType === 'arraybuffer'
      ? JSON.parse(new TextDecoder().decode(new Uint8Array(data as ArrayBuffer)))
      : data;
  const { error } = errorResponseSchema.parse(body);
  return new ApiError(status, error.code, error.message);
}
