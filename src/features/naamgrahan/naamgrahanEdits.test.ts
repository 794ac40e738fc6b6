import { findLivingNamesake, suggestName } from './naamgrahanEdits';

test.each([
  ['Homi Daruwalla', null, 'Homi'],
  ['Ervad Homi Daruwalla', 'ervad', 'Homi'],
  ['Late Dr. Homi Daruwalla', null, 'Homi'],
  ['Late Osti Freny', 'osti', 'Freny'],
  ['Mrs Freny Mistry', null, 'Freny'],
  ['Thea Mistry', null, 'Thea'],
])('suggests for "%s" the title %s and the name %s', (eventTitle, title, name) => {
  expect(suggestName(eventTitle)).toEqual({ title, name });
});

test('finds the living namesake with the same title', () => {
  const grandson = { id: 'grandson', title: 'khurd', name: 'Homi', isLiving: true };
  const grandfather = { ...grandson, id: 'grandfather', title: 'ervad' };

  expect(findLivingNamesake([grandson, grandfather], { title: 'ervad', name: 'homi ' })).toBe(grandfather);
});
