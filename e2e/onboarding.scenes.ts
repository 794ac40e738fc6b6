import { LONDON } from '../tests/support/cities';
import { pressButton } from './support/app';
import { defineScene } from './support/scenes';

const firstLaunch = { settings: { hasCompletedOnboarding: false } };

defineScene('onboarding', firstLaunch);

defineScene('onboarding-city', firstLaunch, page => pressButton(page, 'Choose my city'));

defineScene('onboarding-notifications', firstLaunch, async page => {
  await pressButton(page, 'Choose my city');
  await pressButton(page, 'Use my location');
});

defineScene('city-other-zone', { settings: { city: LONDON } });

defineScene('city-other-zone-folded', { settings: { city: { ...LONDON, isOutsideCity: true } } }, page =>
  pressButton(page, 'Keep London time'),
);

for (const [name, query] of [
  ['city-picker', 'springfield'],
  ['city-picker-empty', 'zzzz'],
] as const) {
  defineScene(name, {}, async page => {
    await pressButton(page, /^City/);
    await page.getByRole('searchbox').fill(query);
  });
}
