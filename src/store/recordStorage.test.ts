import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { NewerSchemaError } from '../features/formats/versioning';
import { DEFAULT_SETTINGS } from '../features/settings/settingsSchema';
import { createTaskDependencies } from './taskDependencies';

function createSettingsWithText(text) {
  const services = createFakeServices();
  services.storage.entries.set('settings', text);
  return { storage: services.storage, settingsStore: createTaskDependencies(services).settingsStore };
}

test.each(['{"version":1,"data":{"the', 'null', '{"version":1}', '{"version":1,"data":{"theme":7}}'])(
  'moves the unreadable record %s to a quarantine key',
  async text => {
    const { storage, settingsStore } = createSettingsWithText(text);

    await settingsStore.loadState();

    expect([...storage.entries]).toContainEqual([expect.stringMatching(/^quarantine:settings:/), text]);
  },
);

describe('when an unreadable record was found on a full disk, the next write', () => {
  async function writeAfterFullDisk() {
    const { storage, settingsStore } = createSettingsWithText('{"vers');
    storage.failures.write = true;
    await settingsStore.loadState();
    storage.failures.write = false;
    await settingsStore.updateState({ theme: 'dark' });
    return storage;
  }

  test('quarantines it first', async () => {
    const storage = await writeAfterFullDisk();

    expect([...storage.entries]).toContainEqual([expect.stringMatching(/^quarantine:settings:/), '{"vers']);
  });

  test('keeps its own value', async () => {
    const storage = await writeAfterFullDisk();

    expect(JSON.parse(storage.entries.get('settings')).data.theme).toBe('dark');
  });
});

test('rejects and keeps a record of a newer version', async () => {
  const { storage, settingsStore } = createSettingsWithText('{"version":3,"data":{}}');

  await expect(settingsStore.loadState()).rejects.toThrow(NewerSchemaError);
  expect(storage.entries.get('settings')).toBe('{"version":3,"data":{}}');
});

test('keeps both of two concurrent updates', async () => {
  const { settingsStore } = createSettingsWithText(JSON.stringify({ version: 2, data: DEFAULT_SETTINGS }));

  await Promise.all([
    settingsStore.updateState({ theme: 'dark' }),
    settingsStore.updateState({ reckoning: 'kadmi' }),
  ]);
  await settingsStore.loadState();

  expect(settingsStore.getState()).toMatchObject({ theme: 'dark', reckoning: 'kadmi' });
});
