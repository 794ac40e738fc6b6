import { SAMPLE_NAAMGRAHAN } from '../../dev/sampleNaamgrahan';
import { createBackend, createPhone } from '../../tests/support/syncPhone';
import { readFixture } from '../../tests/support/transfer';
import { buildExportFile } from './exportFiles';
import { applyRestore, previewRestore } from './importFiles';

const CONTROL = { signal: new AbortController().signal, onProgress() {} };
const [DINSHAW, FRENY, JERBAI] = SAMPLE_NAAMGRAHAN;

async function createPhoneWith(items) {
  const phone = await createPhone(createBackend());
  await phone.listStores.naamgrahan.updateState({ items });
  return phone;
}

async function createBackupText(items) {
  return (await buildExportFile(await createPhoneWith(items), 'backup', CONTROL)).text;
}

/** Returns the Naamgrahan of a phone that had `items`, after it has restored `backupText`. */
async function restoreOver(items, backupText) {
  const phone = await createPhoneWith(items);
  const backup = await previewRestore(
    phone,
    { name: 'backup.json', readText: async () => backupText },
    CONTROL,
  );
  await applyRestore(phone, backup, { preferenceKeys: [], replacedIds: [] });
  return phone.listStores.naamgrahan.getState().items;
}

test('restores the Naamgrahan in its order', async () => {
  expect(await restoreOver([], await createBackupText(SAMPLE_NAAMGRAHAN))).toEqual(SAMPLE_NAAMGRAHAN);
});

test('adds the missing names after the phone’s own, which do not change', async () => {
  const correctedEntry = { ...JERBAI, name: 'Jer' };

  expect(await restoreOver([correctedEntry], await createBackupText([DINSHAW, JERBAI]))).toEqual([
    correctedEntry,
    DINSHAW,
  ]);
});

test('does not repeat a name that was typed again', async () => {
  expect(await restoreOver([{ ...FRENY, id: 'retyped' }], await createBackupText([FRENY]))).toHaveLength(1);
});

test('a version 1 backup leaves the Naamgrahan as it is', async () => {
  expect(await restoreOver([FRENY], readFixture('backup-v1.json'))).toEqual([FRENY]);
});

test.each([
  ['damagedBackup', [{ ...DINSHAW, title: 'doctor' }]],
  ['tooManyEntries', Array.from({ length: 1000 }, (_, index) => ({ ...DINSHAW, id: String(index) }))],
])('refuses a backup with the reason %s', async (reason, items) => {
  await expect(restoreOver([FRENY], await createBackupText(items))).rejects.toThrow(reason);
});
