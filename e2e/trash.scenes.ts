import { buildEvent } from '../dev/sampleEvents';
import { openFromMore, openTab, pressButton, selectOption } from './support/app';
import { defineScene } from './support/scenes';

const BIRTHDAY = buildEvent({ title: 'Rustom Mama', repeat: 'yearlyGregorian' });
const NAVJOTE = buildEvent({
  title: 'Navjote of Zarin and Cyrus Billimoria at Jeejeebhoy Dadabhoy Agiary, Colaba 🪔',
  type: 'navjote',
  time: '18:30',
});

defineScene('trash-empty', {}, page => openFromMore(page, /^Recently removed/));

defineScene('trash', { events: [BIRTHDAY, NAVJOTE] }, async page => {
  await openFromMore(page, /^Recently removed/);
  await page.evaluate(
    async ({ birthday, navjote }) => {
      const { eventStore } = window.divo.runtime;
      await eventStore.deleteEvents([birthday.id, navjote.id]);
      await eventStore.saveEvents([{ ...navjote, time: '17:00' }]);
    },
    { birthday: BIRTHDAY, navjote: NAVJOTE },
  );
});

defineScene('trash-undo', { events: [BIRTHDAY] }, async page => {
  await openTab(page, 'Agenda');
  await selectOption(page, 'Mine');
  await pressButton(page, /Rustom Mama/);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete event');
  await pressButton(page, 'Delete');
});
