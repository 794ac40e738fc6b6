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

test('neither logs nor returns the message of an unexpected error', async () => {
  const { response, logError } = await sendRequest({
    operation: () => Promise.reject(new Error('cannot store "Rustom"')),
  });

  expect(logError).toHaveBeenCalledTimes(1);
  expect(JSON.stringify([logError.mock.calls, response.json.mock.calls])).not.toMatch(/Rustom|id-token/);
});
