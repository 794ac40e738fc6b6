import { screen } from '@testing-library/react-native';
import { buildEvent, buildSampleEvents } from '../../../dev/sampleEvents';
import { launchSignedIn } from '../../../tests/support/accountApp';
import { getStoredEvents, openEvent } from '../../../tests/support/eventActions';
import { createCode, createFamily, createRelatives } from '../../../tests/support/familyPhones';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  performAction,
} from '../../../tests/support/launchApp';
import { createBackend, createPhone, listTitles } from '../../../tests/support/syncPhone';

const BIRTHDAY = buildEvent();
const EVENTS = [
  BIRTHDAY,
  buildEvent({ title: 'Homi', type: 'remembrance' }),
  buildEvent({ title: 'Dentist', type: 'custom' }),
];

async function openFamily() {
  await openTab('More');
  await pressButton(/^Family/);
}

async function launchOnFamily({ services }) {
  const app = await launchApp({ services });
  await openFamily();
  return app;
}

async function launchOnChecklist(events = EVENTS) {
  const app = await launchOnFamily((await createRelatives(events)).owner);
  await pressButton('Invite a relative');
  return app;
}

async function openNewEventAfterChecklist() {
  await pressButton('Share and continue');
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Agenda');
  await pressButton('Add event');
}

async function submitCode(code) {
  await pressButton('Enter a code');
  await enterText('Invitation code', code);
  await enterText('Your name', 'Dinaz');
  await pressButton('Follow their dates');
}

function listSharedTitles(runtime) {
  return listTitles(getStoredEvents(runtime).filter(({ isShared }) => isShared));
}

test('leads to Account while signed out', async () => {
  await launchOnFamily(await createPhone(createBackend()));

  await pressButton('Sign in or create an account');

  expect(screen.getByLabelText('E-mail address')).toBeVisible();
});

describe('the checklist', () => {
  test('shares nothing when the user goes back', async () => {
    const { runtime } = await launchOnChecklist();

    await pressButton('Back');

    expect(listSharedTitles(runtime)).toEqual([]);
  });

  test("shares the family's dates that stay checked", async () => {
    const { runtime } = await launchOnChecklist();

    await pressControl('checkbox', /^Homi/);
    await pressButton('Share and continue');

    expect(listSharedTitles(runtime)).toEqual(['Rustom']);
  });

  test('does not check a private birthday once something is shared', async () => {
    await launchOnChecklist([BIRTHDAY, buildEvent({ title: 'Perin', isShared: true })]);

    expect(screen.getByRole('checkbox', { name: /^Rustom/ })).not.toBeChecked();
  });

  test('names the limit at the 1,001st checked event', async () => {
    const sharedEvents = buildSampleEvents(1_000).map(event => ({ ...event, isShared: true }));
    await launchOnChecklist([buildEvent({ title: 'Aban' }), ...sharedEvents]);

    await pressControl('checkbox', /^Aban/);

    expect(screen.getByText(/at most 1,000 events/)).toBeVisible();
  });
});

describe("the editor's switch", () => {
  test('is absent before the checklist', async () => {
    await launchSignedIn([]);

    await openTab('Agenda');
    await pressButton('Add event');

    expect(screen.queryByRole('switch', { name: 'Share with family' })).toBeNull();
  });

  test.each([
    ['Birthday', true],
    ['Custom', false],
  ])('for a new event of type %s starts as %s', async (type, checked) => {
    await launchOnChecklist();

    await openNewEventAfterChecklist();
    await pressControl('radio', type);

    expect(screen.getByRole('switch', { name: 'Share with family', checked })).toBeVisible();
  });

  test('starts off when the user declined to share new events', async () => {
    await launchOnChecklist();

    await pressControl('switch', 'Share new ones too');
    await openNewEventAfterChecklist();

    expect(screen.getByRole('switch', { name: 'Share with family' })).not.toBeChecked();
  });

  test('stops sharing an event', async () => {
    const { runtime, services } = await launchSignedIn([{ ...BIRTHDAY, isShared: true }]);
    await openEvent(services, BIRTHDAY);
    await pressButton('Edit');

    await pressControl('switch', 'Share with family');
    await pressButton('Save');

    expect(listSharedTitles(runtime)).toEqual([]);
  });
});

describe('entering a code', () => {
  test('accepts a pasted message', async () => {
    const { owner, follower } = await createRelatives();
    await launchOnFamily(follower);

    await submitCode(`Freny invites you.\n\nCode: ${await createCode(owner)}`);

    expect(screen.getByRole('button', { name: /^From Freny/ })).toBeVisible();
  });

  test.each([
    ['22222-22222', /^That code did not work/],
    ['22222', /^A code has 10 letters and digits/],
  ])('explains why %s is refused', async (code, message) => {
    await launchOnFamily((await createRelatives()).follower);

    await submitCode(code);

    expect(screen.getByText(message)).toBeVisible();
  });

  test("recognizes the user's own code", async () => {
    const { owner } = await createRelatives();
    const code = await createCode(owner);
    await launchOnFamily(owner);

    await submitCode(code);

    expect(screen.getByText(/^That is your own code/)).toBeVisible();
  });

  test('keeps the code for another try after the phone was offline', async () => {
    const { owner, follower } = await createRelatives();
    const { services } = await launchOnFamily(follower);
    services.network.emit(false);
    await submitCode(await createCode(owner));

    await performAction(() => services.network.emit(true));
    await pressButton('Follow their dates');

    expect(screen.getByRole('button', { name: /^From Freny/ })).toBeVisible();
  });
});

test('says that the phone is offline', async () => {
  const { follower } = await createFamily();
  follower.services.network.emit(false);

  await launchOnFamily(follower);

  expect(screen.getByText(/^You are offline/)).toBeVisible();
});

test('removes a follower', async () => {
  const { owner, follower } = await createFamily();
  await launchOnFamily(owner);

  await pressButton('Remove Dinaz');
  await pressButton('Remove');
  await follower.runSync();

  expect(follower.familyStore.getState().lists).toEqual([]);
});

test('leaves a list', async () => {
  await launchOnFamily((await createFamily()).follower);

  await pressButton(/^From Freny/);
  await pressButton('Stop following');
  await pressButton('Yes, stop following');

  expect(screen.getByText(/^If a relative has sent you a code/)).toBeVisible();
});

test('does not repeat a notice that the user dismissed on Today', async () => {
  const { services } = await launchApp({ services: (await createFamily()).owner.services });

  await pressButton('OK');
  await restartApp(services);

  expect(screen.queryByText(/^Dinaz now follows/)).toBeNull();
});
