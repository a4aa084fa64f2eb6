import type { TestServer } from '@sidehill/dev/testing/testServer';

interface RequestOptions {
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Sends a request such as `POST /auth/sign-in`, for tests that inspect the raw response. */
export function sendRequest(
  server: Pick<TestServer, 'url'>,
  methodAndPath: string,
  { token, body, headers }: RequestOptions = {},
): Promise<Response> {
  const [method, path] = methodAndPath.split(' ');
  return fetch(`${server.url}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
}
