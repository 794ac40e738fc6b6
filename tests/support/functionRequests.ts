import { buildEmulatorConfig } from '../../dev/emulatorConfig';

/** Sends a raw request to an emulated function. `body` of the result is parsed when it is JSON. */
export async function sendRequest(
  name,
  { idToken, method = 'POST', contentType = 'application/json', text },
) {
  const response = await fetch(`${buildEmulatorConfig().functionsUrl}/${name}`, {
    method,
    headers: { 'Content-Type': contentType, ...(idToken && { Authorization: `Bearer ${idToken}` }) },
    body: text,
  });
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return { status: response.status, body: await (isJson ? response.json() : response.text()) };
}

export function callFunction({ idToken }, name, body) {
  return sendRequest(name, { idToken, text: JSON.stringify(body) });
}

export function pushEvents(user, events, deviceId = 'phone-a') {
  return callFunction(user, 'pushEvents', { deviceId, events });
}

export async function pullEvents(user, sinceRevision = 0) {
  return (await callFunction(user, 'pullEvents', { sinceRevision })).body;
}
