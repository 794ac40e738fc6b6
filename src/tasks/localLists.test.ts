import { SAMPLE_NAAMGRAHAN } from '../../dev/sampleNaamgrahan';
import { buildPickedFile, exportBackup, JOB_CONTROL } from '../../tests/support/fileActions';
import { createBackend, createPhone } from '../../tests/support/syncPhone';
import { readFixture } from '../../tests/support/transfer';
import { applyRestore, previewRestore } from './importFiles';

const [DINSHAW, FRENY, JERBAI] = SAMPLE_NAAMGRAHAN;

async function createPhoneWith(items) {
  const phone = await createPhone(createBackend());
  await phone.listStores.naamgrahan.updateState({ items });
  return phone;
}

async function createBackupText(items) {
  return exportBackup(await createPhoneWith(items));
}

/** Returns the Naamgrahan of a phone that had `items`, after it has restored `backupText`. */
async function restoreNaamgrahan(items, backupText, replacedItemIds) {
  const phone = await createPhoneWith(items);
  const backup = await previewRestore(phone, buildPickedFile(backupText), JOB_CONTROL);
  await applyRestore(phone, backup, { preferenceKeys: [], replacedIds: [], replacedItemIds });
  return phone.listStores.naamgrahan.getState().items;
}

test('restores the Naamgrahan in its order', async () => {
  expect(await restoreNaamgrahan([], await createBackupText(SAMPLE_NAAMGRAHAN))).toEqual(SAMPLE_NAAMGRAHAN);
});

test('adds the missing names after the phone’s own, which do not change', async () => {
  const correctedEntry = { ...JERBAI, name: 'Jer' };

  expect(await restoreNaamgrahan([correctedEntry], await createBackupText([DINSHAW, JERBAI]))).toEqual([
    correctedEntry,
    DINSHAW,
  ]);
});

test('does not repeat a name that was typed again', async () => {
  expect(
    await restoreNaamgrahan([{ ...FRENY, id: 'retyped' }], await createBackupText([FRENY])),
  ).toHaveLength(1);
});

test.each([FRENY.id, 'retyped'])('restores a second person with the same name as the entry %s', async id => {
  const backupText = await createBackupText([FRENY, { ...FRENY, id: 'cousin' }]);

  expect((await restoreNaamgrahan([{ ...FRENY, id }], backupText)).map(entry => entry.id)).toEqual([
    id,
    'cousin',
  ]);
});

test('replaces a chosen name at its index', async () => {
  const items = [{ ...JERBAI, name: 'Jer' }, DINSHAW];

  expect(await restoreNaamgrahan(items, await createBackupText([DINSHAW, JERBAI]), [JERBAI.id])).toEqual([
    JERBAI,
    DINSHAW,
  ]);
});

test('a version 1 backup leaves the Naamgrahan as it is', async () => {
  expect(await restoreNaamgrahan([FRENY], readFixture('backup-v1.json'))).toEqual([FRENY]);
});

test.each([
  ['damagedBackup', [{ ...DINSHAW, title: 'doctor' }]],
  ['tooManyEntries', Array.from({ length: 1000 }, (_, index) => ({ ...DINSHAW, id: String(index) }))],
])('refuses a backup with the reason %s', async (reason, items) => {
  await expect(restoreNaamgrahan([FRENY], await createBackupText(items))).rejects.toThrow(reason);
});
