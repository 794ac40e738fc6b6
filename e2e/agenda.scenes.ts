import { buildEvent } from '../dev/sampleEvents';
import { openTab, selectOption } from './support/app';
import { defineScene } from './support/scenes';

const events = [
  buildEvent({ title: 'Freny Mistry', date: '1964-08-16', repeat: 'yearlyGregorian' }),
  buildEvent({
    title: 'Navjote of Zarin and Darius Billimoria at Jeejeebhoy Dadabhoy Agiary, Colaba 🎉🙏',
    type: 'navjote',
    date: '2024-08-15',
    time: '18:30',
    repeat: 'none',
  }),
  buildEvent({ title: 'રુસ્તમ કાકા', type: 'remembrance', date: '2024-08-08' }),
];

defineScene('agenda', { events }, page => openTab(page, 'Agenda'));

defineScene(
  'agenda-gatha-days-gujarati',
  { now: '2024-08-13T10:00:00+05:30', settings: { nameScript: 'gujarati' } },
  page => openTab(page, 'Agenda'),
);

for (const [name, options] of Object.entries({
  'agenda-mine': { events: events.slice(0, 1) },
  'agenda-empty': {},
})) {
  defineScene(name, options, async page => {
    await openTab(page, 'Agenda');
    await selectOption(page, 'Mine');
  });
}
