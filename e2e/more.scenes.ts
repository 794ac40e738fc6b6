import { openFromMore, openTab, pressButton } from './support/app';
import { defineScene } from './support/scenes';

defineScene('more', {}, page => openTab(page, 'More'));

defineScene('more-reckoning', {}, page => openFromMore(page, /^Reckoning/));

defineScene('about', {}, page => openFromMore(page, /^About/));

defineScene('privacy', {}, async page => {
  await openFromMore(page, /^About/);
  await pressButton(page, /^Privacy/);
});
