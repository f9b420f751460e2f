import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/node';

export const API_URL = 'http://api.test';

export const mockServer = setupServer();

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface RecordedRequest {
  url: URL;
  headers: Headers;
  body: unknown;
}

/** Answers `method path` with `body`, and returns the list that its requests are added to. */
export function mockResponse(
  method: Method,
  path: string,
  body: JsonBodyType,
  status = 200,
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  mockServer.use(
    http[method](API_URL + path, async ({ request }) => {
      requests.push({
        url: new URL(request.url),
        headers: request.headers,
        body: await request.json().catch(() => null),
      });
      return HttpResponse.json(body, { status });
    }),
  );
  return requests;
}

export function mockError(
  method: Method,
  path: string,
  status: number,
  code: string,
  fields?: Record<string, string>,
) {
  return mockResponse(method, path, { code, message: code, fields }, status);
}

export function mockNetworkError(method: Method, path: string): void {
  mockServer.use(http[method](API_URL + path, () => HttpResponse.error()));
}
