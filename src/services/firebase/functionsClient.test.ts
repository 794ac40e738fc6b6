import { once } from 'node:events';
import { createServer } from 'node:http';
import { createFunctionsClient } from './functionsClient';

test.each([
  ['a dropped connection', response => response.destroy(), 'unreachable'],
  ['a 503 with no body', response => response.writeHead(503).end(), 'serverError'],
  ['a 401 with no body', response => response.writeHead(401).end(), 'unauthenticated'],
  ['a 200 with an HTML page', response => response.end('<h1>Wi-Fi sign-in</h1>'), 'serverError'],
])('rejects after %s', async (_, sendResponse, code) => {
  const server = createServer((_, response) => sendResponse(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = createFunctionsClient(`http://127.0.0.1:${server.address().port}`);

  const result = client.callFunction('deleteAccount', {}, 'id-token').finally(() => server.close());

  await expect(result).rejects.toMatchObject({ code });
});
