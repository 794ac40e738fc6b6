import { openFromMore, openTab } from './support/app';
import { defineScene } from './support/scenes';

defineScene('more', {}, page => openTab(page, 'More'));

defineScene('more-reckoning', {}, page => openFromMore(page, /^Reckoning/));
