import { screen } from '@testing-library/react-native';
import { buildSampleEvents } from '../../dev/sampleEvents';
import { launchApp, openTab, pressButton, performAction } from '../../tests/support/launchApp';

const OPTIONS = { now: '2024-08-15T10:00+05:30', events: buildSampleEvents(20) };

function listHostElements() {
  return screen.UNSAFE_root.findAll(element => typeof element.type === 'string');
}

/** Advances the clock by one minute, and lists the host elements that received a new props object. */
async function listElementsRenderedByTick({ clock }) {
  const previousProps = new Set(listHostElements().map(element => element.props));
  await performAction(() => clock.advanceBy(60_000));
  return listHostElements()
    .filter(element => !previousProps.has(element.props))
    .map(({ type, props }) => (type === 'Text' ? props.children : type));
}

const COUNTDOWN_ELEMENTS = ['View', '2 hr 42 min left'];

/** The two circles of the sun on the arc, and the countdown pill. */
const TIME_ELEMENTS = ['RNSVGCircle', 'RNSVGCircle', ...COUNTDOWN_ELEMENTS];

test('a clock tick renders only the sun and the countdown on Today', async () => {
  const { services } = await launchApp(OPTIONS);

  expect(await listElementsRenderedByTick(services)).toEqual(TIME_ELEMENTS);
});

test.each(['Calendar', 'Agenda', 'Prayers', 'More'])('a clock tick renders nothing on %s', async tabName => {
  const { services } = await launchApp(OPTIONS);
  await openTab(tabName);

  expect(await listElementsRenderedByTick(services)).toEqual([]);
});

test('a clock tick within a period renders only the countdown on Times', async () => {
  const { services } = await launchApp(OPTIONS);
  await openTab('More');
  await pressButton(/^Times/);

  expect(await listElementsRenderedByTick(services)).toEqual(COUNTDOWN_ELEMENTS);
});
