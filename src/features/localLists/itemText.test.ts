import { SAMPLE_NAAMGRAHAN } from '../../../dev/sampleNaamgrahan';
import { buildOwnPrayer } from '../../../tests/support/prayers';
import { ENGLISH } from '../../../tests/support/translators';
import { buildChoice } from '../prayers/dailyPrayers';
import { formatItemDifference } from './itemText';

const [, FRENY] = SAMPLE_NAAMGRAHAN;

test.each([
  {
    listName: 'naamgrahan',
    phoneItem: { ...FRENY, isLiving: false },
    backupItem: FRENY,
    expected: { phoneText: 'Osti Freny, Nar-asho\nDeparted', backupText: 'Osti Freny\nLiving' },
  },
  {
    listName: 'ownPrayers',
    phoneItem: buildOwnPrayer({ title: 'Monajat', text: 'One\nTwo' }),
    backupItem: buildOwnPrayer({ title: 'Monajat', text: 'One\nThree' }),
    expected: { phoneText: 'Monajat\nTwo', backupText: 'Monajat\nThree' },
  },
  {
    listName: 'dailyPrayerChoices',
    phoneItem: buildChoice('havan', 'hoshbam'),
    backupItem: buildChoice('havan', 'hoshbam', false),
    expected: { phoneText: 'Hoshbam · Havan Geh\nOn', backupText: 'Hoshbam · Havan Geh\nOff' },
  },
])('shows how two versions of an item of $listName differ', ({ expected, ...difference }) => {
  expect(formatItemDifference(difference, { ownPrayers: [], t: ENGLISH })).toEqual(expected);
});
