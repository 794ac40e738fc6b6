import { expect, test } from '@playwright/test';
import { buildEvent } from '../dev/sampleEvents';
import { getButton, getVisibleText, openApp, pressButton } from './support/app';
import { openEvent } from './support/events';

test('at 200% text, Undo is under the message and as wide as it', async ({ page }) => {
  const event = buildEvent();
  await openApp(page, { events: [event], fontScale: '2' });
  await openEvent(page, event);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete event');

  await pressButton(page, 'Delete');

  const messageBox = await getVisibleText(page, 'Event deleted.').boundingBox();
  expect(await getButton(page, 'Undo').boundingBox()).toMatchObject({
    x: messageBox?.x,
    width: messageBox?.width,
  });
});
