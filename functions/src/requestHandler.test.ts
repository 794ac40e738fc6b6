import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { createRequestHandler } from './requestHandler';

async function sendRequest({ verifyIdToken = async () => ({ uid: 'owner' }), operation = async () => ({}) }) {
  const logError = jest.fn();
  const request = { method: 'POST', headers: { authorization: 'Bearer id-token' }, is: () => true, body: {} };
  const response = { status: jest.fn().mockReturnThis(), json: jest.fn() };
  await createRequestHandler(operation, { auth: { verifyIdToken }, logError })(request, response);
  return { response, logError };
}

// The emulator checks revocation with or without the flag, so only this test can notice its absence.
test('checks the ID token for revocation', async () => {
  const verifyIdToken = jest.fn().mockResolvedValue({ uid: 'owner' });

  await sendRequest({ verifyIdToken });

  expect(verifyIdToken).toHaveBeenCalledWith('id-token', true);
});

test('answers 500, not 401, when Auth is unavailable', async () => {
  const { response } = await sendRequest({
    verifyIdToken: () => Promise.reject({ code: 'auth/internal-error' }),
  });

  expect(response.status).toHaveBeenCalledWith(500);
});

describe('with the verifier of firebase-admin', () => {
  const projectId = 'demo-divo';

  function buildIdToken(claims) {
    const payload = {
      aud: projectId,
      iss: `https://securetoken.google.com/${projectId}`,
      sub: 'owner',
      ...claims,
    };
    return [{ alg: 'RS256', kid: 'key-id' }, payload, 'signature']
      .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
  }

  /** The agent connects every request of the SDK to a local server, which answers with `sendKeys`. */
  async function verifyWithKeyServer(idToken, sendKeys) {
    const server = createServer((_, response) => sendKeys(response)).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const httpAgent = Object.assign(new Agent(), {
      createConnection: () => connect(server.address().port, '127.0.0.1'),
    });
    const app = initializeApp({ projectId, httpAgent, credential: { getAccessToken: jest.fn() } });
    const { response } = await sendRequest({
      verifyIdToken: () => getAuth(app).verifyIdToken(idToken, true),
    });
    server.close();
    await deleteApp(app);
    return response;
  }

  test.each([
    ['an error status', response => response.writeHead(500).end()],
    ['a reply that is not HTTP', response => response.socket.end('text')],
  ])('answers 500 when the fetch of the keys gets %s', async (_, sendKeys) => {
    const response = await verifyWithKeyServer(buildIdToken(), sendKeys);

    expect(response.status).toHaveBeenCalledWith(500);
  });

  test.each([
    ['is not a JWT', 'text', {}],
    ['is for another project', buildIdToken({ aud: 'other' }), {}],
    ['names an unknown key', buildIdToken(), {}],
    ['has an invalid signature', buildIdToken(), { 'key-id': 'public key' }],
  ])('answers 401 when the ID token %s', async (_, idToken, keys) => {
    const response = await verifyWithKeyServer(idToken, keyResponse => keyResponse.end(JSON.stringify(keys)));

    expect(response.status).toHaveBeenCalledWith(401);
  });
});

test('neither logs nor returns the message of an unexpected error', async () => {
  const { response, logError } = await sendRequest({
    operation: () => Promise.reject(new Error('cannot store "Rustom"')),
  });

  expect(logError).toHaveBeenCalledTimes(1);
  expect(JSON.stringify([logError.mock.calls, response.json.mock.calls])).not.toMatch(/Rustom|id-token/);
});
