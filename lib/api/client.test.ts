import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApiClient } from './client';

let server: Server;
let token: string | null;
const onUnauthorized = jest.fn();

async function startClient(listener: RequestListener) {
  server = createServer(listener);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return createApiClient({ baseUrl, getToken: () => token, onUnauthorized });
}

beforeEach(() => {
  token = 'first';
  onUnauthorized.mockClear();
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('a request carries the token', async () => {
  const api = await startClient((request, response) => response.end(request.headers.authorization));
  expect((await api.get('/')).data).toBe('Bearer first');
});

test('an error response becomes an ApiError with its code and fields', async () => {
  const body = { code: 'invalid_request', message: 'email is invalid', fields: { email: 'invalid' } };
  const api = await startClient((_, response) => response.writeHead(400).end(JSON.stringify(body)));
  await expect(api.get('/')).rejects.toMatchObject({ kind: 'http', status: 400, ...body });
});

test("a proxy's HTML error page becomes an ApiError without a code", async () => {
  const api = await startClient((_, response) => response.writeHead(502).end('<h1>Bad Gateway</h1>'));
  await expect(api.get('/')).rejects.toMatchObject({ kind: 'http', status: 502, code: undefined });
});

test('a dropped connection is a network error', async () => {
  const api = await startClient((request) => request.socket.destroy());
  await expect(api.get('/')).rejects.toMatchObject({ kind: 'network' });
});

test('a missing response is a timeout', async () => {
  const api = await startClient(() => {});
  await expect(api.get('/', { timeout: 20 })).rejects.toMatchObject({ kind: 'timeout' });
});

test('a 401 for the current token reports the session as unauthorized', async () => {
  const api = await startClient((_, response) => response.writeHead(401).end());
  await expect(api.get('/')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a 401 for an earlier token does not end the current session', async () => {
  const api = await startClient((_, response) => {
    token = 'second';
    response.writeHead(401).end();
  });
  await expect(api.get('/')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
