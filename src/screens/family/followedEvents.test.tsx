import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { getStoredEvents } from '../../../tests/support/eventActions';
import { createFamily } from '../../../tests/support/familyPhones';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  performAction,
} from '../../../tests/support/launchApp';
import { createFailingInterceptor, forwardRequest } from '../../../tests/support/syncPhone';

const EVENT = buildEvent({
  title: 'Zarin',
  type: 'navjote',
  date: '2024-08-17',
  repeat: 'none',
  isShared: true,
});

async function launchAsFollower(event = EVENT) {
  const { owner, follower } = await createFamily([event]);
  return { owner, ...(await launchApp({ services: follower.services })) };
}

/** Opens the event through the link of its reminder. */
async function launchOnFollowedEvent(event) {
  const app = await launchAsFollower(event);
  const { links, pushGateway } = app.services;
  await performAction(() => links.emit(pushGateway.listPending()[0].payload.url));
  return app;
}

function listFireTimes({ pushGateway }) {
  return pushGateway.listPending().map(({ fireAtMs }) => fireAtMs);
}

test.each(['Today', 'Agenda'])('%s marks a followed event', async tabName => {
  await launchAsFollower();

  await openTab(tabName);

  expect(screen.getByRole('button', { name: /Zarin/ })).toHaveTextContent(/From Freny/);
});

test('the week list names the owner', async () => {
  await launchAsFollower();

  await openTab('Calendar');
  await pressControl('radio', 'Week');

  expect(screen.getByLabelText(/^Saturday, 17 August/)).toHaveTextContent(/From Freny/);
});

test('the printed calendar names the owner', async () => {
  const { services } = await launchAsFollower();
  await openTab('More');
  await pressButton(/^Print a calendar/);

  await pressControl('switch', 'Add the family’s dates');
  await pressButton('Print or share a PDF');

  expect(services.pdfRenderer.documents[0].body.markup).toContain('From Freny');
});

test('pull to refresh reports that the followed lists were not updated', async () => {
  const { services } = await launchAsFollower();
  await openTab('Agenda');
  services.account.state.interceptors.push(forwardRequest, createFailingInterceptor('serverError'));

  await performAction(() => fireEvent(screen.getByRole('radio', { name: 'Mine' }), 'refresh'));

  expect(screen.getByText(/^Divo could not update the dates that you follow/)).toBeVisible();
});

test('Search finds a followed event', async () => {
  await launchAsFollower();

  await pressButton('Search');
  await enterText('Search Divo', 'zarin');

  expect(screen.getByRole('button', { name: /Zarin/ })).toHaveTextContent(/From Freny/);
});

test('a reminder names the owner', async () => {
  const { services } = await launchAsFollower();

  expect(services.pushGateway.listPending()[0].payload.body).toContain('From Freny');
});

test('the widget names the owner', async () => {
  const { services } = await launchAsFollower();

  expect(services.widgetBridge.state.snapshotText).toContain('From Freny');
});

test('a correction that arrives after every lead time still reminds', async () => {
  const { owner, services } = await launchAsFollower();
  await owner.saveEvent({ ...EVENT, date: '2024-08-15', time: '10:30' });
  await owner.runSync();

  await performAction(() => services.appState.emit(true));

  expect(listFireTimes(services)).toEqual([Date.parse('2024-08-15T10:30+05:30')]);
});

test('a late correction also reminds when the event is merged with an own one', async () => {
  const event = buildEvent({ type: 'remembrance', date: '2024-08-10', reminders: [], isShared: true });
  const { owner, follower } = await createFamily([event]);
  const [{ id }] = follower.calendarStore.getState().followedEvents;
  await follower.familyStore.updateEventChoice(id, { reminders: { timing: 'allDay', leadTimes: [2880] } });
  await follower.saveEvent(event);
  const { services } = await launchApp({ services: follower.services });
  await owner.saveEvent({ ...event, observanceDateOverrides: { dasmu: '2024-08-16' } });
  await owner.runSync();

  await performAction(() => services.appState.emit(true));

  expect(listFireTimes(services)).toContain(Date.parse('2024-08-16T08:00+05:30'));
});

test('a followed event says who can change it', async () => {
  await launchOnFollowedEvent();

  expect(screen.getByText(/^From Freny. Only they can change it/)).toBeVisible();
});

test('a followed event cannot be edited', async () => {
  await launchOnFollowedEvent();

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('a followed remembrance shows the place of a ceremony', async () => {
  const ceremonyDetails = { dasmu: { place: 'Wadiaji' } };

  await launchOnFollowedEvent(
    buildEvent({ type: 'remembrance', date: '2024-08-10', ceremonyDetails, isShared: true }),
  );

  expect(screen.getByText(/Wadiaji/)).toBeVisible();
});

test('the follower can remove a reminder', async () => {
  const { services } = await launchOnFollowedEvent();

  await pressButton(/^Remove.*The evening before/);

  expect(listFireTimes(services)).toEqual([Date.parse('2024-08-17T08:00+05:30')]);
});

test('a hidden event does not remind', async () => {
  const { services } = await launchOnFollowedEvent();

  await pressControl('switch', 'Show in my calendar');

  expect(listFireTimes(services)).toEqual([]);
});

test("the follower's own copy is private", async () => {
  const { runtime } = await launchOnFollowedEvent();

  await pressButton('Make my own copy');

  expect(getStoredEvents(runtime)).toMatchObject([{ title: 'Zarin', isShared: false }]);
});

test("the follower's own copy leads to the owner's version", async () => {
  await launchOnFollowedEvent();
  await pressButton('Make my own copy');

  await pressButton(/^Also from Freny/);

  expect(screen.getByRole('switch', { name: 'Show in my calendar' })).toBeVisible();
});
