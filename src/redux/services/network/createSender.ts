import axios, { AxiosError, isAxiosError } from 'axios';

import { API_BASE, splitRouteKey, type ErrorReply } from '@tea/core/api/contract';
import { ApiError, type Failure } from './ApiError';

const TIMEOUT_MS = 15_000;

export type Input = { params?: Record<string, string>; query?: object; body?: unknown };

export type Send = (route: string, input: Input, accessToken?: string) => Promise<unknown>;

function failureFrom({ response, code }: AxiosError<Partial<ErrorReply> | null>): Failure {
  // An answer with no code is a proxy's, not our server's.
  if (response)
    return { code: response.data?.code ?? 'serverError', fields: response.data?.fields };
  return { code: code === AxiosError.ETIMEDOUT ? 'timedOut' : 'offline' };
}

/** Sends one request, and fails with an `ApiError`. */
export function createSender(serverUrl: string | undefined): Send {
  const client = axios.create({
    baseURL: `${serverUrl}${API_BASE}`,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  return async (route, { params = {}, query, body }, accessToken) => {
    if (!serverUrl) throw new ApiError({ code: 'noServer' });
    const [method, path] = splitRouteKey(route);
    try {
      const { status, data } = await client.request({
        method,
        url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name]))),
        params: query,
        // Without a body axios would label a POST as a form.
        data: method === 'GET' || method === 'DELETE' ? body : (body ?? {}),
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      });
      if (status === 204) return null;
      // A Wi-Fi sign-in page answers every request with its HTML.
      if (typeof data !== 'object') throw new ApiError({ code: 'offline' });
      return data;
    } catch (error) {
      throw isAxiosError(error) ? new ApiError(failureFrom(error)) : error;
    }
  };
}
