import { screen } from '@testing-library/react-native';
import { SAMPLE_NAAMGRAHAN } from '../../../dev/sampleNaamgrahan';
import { exportBackup } from '../../../tests/support/fileActions';
import { pressButton, pressControl, performAction } from '../../../tests/support/launchApp';
import { openTransfer } from '../../../tests/support/transferApp';

const [BACKUP_ENTRY] = SAMPLE_NAAMGRAHAN;

/** Returns the Naamgrahan store, whose only name was edited after the backup. */
async function openRestorePreview() {
  const { runtime, files } = await openTransfer();
  const store = runtime.listStores.naamgrahan;
  await performAction(async () => {
    await store.updateState({ items: [BACKUP_ENTRY] });
    files.queueFile(await exportBackup(runtime));
    await store.updateState({ items: [{ ...BACKUP_ENTRY, name: 'Dinsha' }] });
  });
  await pressButton(/^Restore a backup/);
  await screen.findByText(/^1 name or prayer is different/);
  return store;
}

test('selects the phone’s version of a name that differs', async () => {
  await openRestorePreview();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Ervad Dinsha, Nar-asho/);
});

test('restores the backup’s version of a name when it is chosen', async () => {
  const store = await openRestorePreview();

  await pressControl('radio', /In the backup/);
  await pressButton('Restore');

  expect(store.getState().items).toEqual([BACKUP_ENTRY]);
});

test('does not bring back a deleted name that the user unticks', async () => {
  const { runtime, files } = await openTransfer();
  const store = runtime.listStores.naamgrahan;
  await performAction(async () => {
    await store.updateState({ items: SAMPLE_NAAMGRAHAN });
    files.queueFile(await exportBackup(runtime));
    await store.updateState({ items: [] });
  });
  await pressButton(/^Restore a backup/);
  await screen.findByText('Names and prayers (4)');

  await pressControl('checkbox', /^Ervad Dinshaw, Nar-asho/);
  await pressButton('Restore');

  expect(store.getState().items).toEqual(SAMPLE_NAAMGRAHAN.slice(1));
});
