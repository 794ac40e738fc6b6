import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { exportBackup, restoreBackup } from '../../tests/support/fileActions';
import { buildLongestOwnPrayers, buildOwnPrayer } from '../../tests/support/prayers';
import { buildChoice } from '../features/prayers/dailyPrayers';
import { getLocalLists } from '../store/listStores';
import { createTaskDependencies } from '../store/taskDependencies';

async function createPhone(lists = {}) {
  const phone = createTaskDependencies(createFakeServices());
  await phone.eventStore.loadState();
  await Promise.all(
    Object.entries(lists).map(([name, items]) => phone.listStores[name].updateState({ items })),
  );
  return phone;
}

test('a backup carries the own prayers, the favourites and the daily choices to a new phone', async () => {
  const lists = {
    ownPrayers: [
      buildOwnPrayer({
        text: 'અષેમ "વોહૂ"\n\n<b>🪔</b>',
        occasionId: 'sleep',
        replacedPrayerId: 'nirang-sleep',
      }),
    ],
    favouritePrayers: [
      { id: 'favourite-own-1', prayerId: 'own-1' },
      { id: 'favourite-kusti', prayerId: 'kusti' },
    ],
    dailyPrayerChoices: [buildChoice('havan', 'own-1'), buildChoice('havan', 'kusti', false)],
  };
  const newPhone = await createPhone();

  await restoreBackup(newPhone, await exportBackup(await createPhone(lists)));

  expect(getLocalLists(newPhone.listStores)).toMatchObject(lists);
});

test.each([
  [
    'favouritePrayers',
    { id: 'favourite-kusti', prayerId: 'kusti' },
    { id: 'favourite-hoshbam', prayerId: 'hoshbam' },
  ],
  ['dailyPrayerChoices', buildChoice('havan', 'hoshbam'), buildChoice('uzirin', 'hoshbam')],
])('a restore adds to the %s of the phone', async (name, phoneItem, backupItem) => {
  const phone = await createPhone({ [name]: [phoneItem] });

  await restoreBackup(phone, await exportBackup(await createPhone({ [name]: [backupItem] })));

  expect(getLocalLists(phone.listStores)[name]).toEqual([phoneItem, backupItem]);
});

test('refuses a backup whose own prayers would not fit beside those of the phone', async () => {
  const backupText = await exportBackup(await createPhone({ ownPrayers: buildLongestOwnPrayers(20, 'અ') }));
  const phone = await createPhone({ ownPrayers: buildLongestOwnPrayers(20, 'બ') });

  await expect(restoreBackup(phone, backupText)).rejects.toThrow('ownPrayersFull');
});
