import { Dirs, FileSystem } from 'react-native-file-access';
import { buildEmulatorConfig } from '../../../dev/emulatorConfig';
import { createDeviceAccountServices } from './deviceAccount';

jest.mock('react-native-file-access', () => jest.requireActual('react-native-file-access/jest/mock'));

function getInstallationIdAtLaunch() {
  return createDeviceAccountServices(buildEmulatorConfig()).getInstallationId();
}

test('has no account services without a Firebase configuration', () => {
  expect(createDeviceAccountServices(null)).toBeNull();
});

test('keeps the installation id between launches', async () => {
  const firstId = await getInstallationIdAtLaunch();

  expect(await getInstallationIdAtLaunch()).toBe(firstId);
});

test('creates a new installation id when the cache directory was not restored', async () => {
  const firstId = await getInstallationIdAtLaunch();

  await FileSystem.unlink(`${Dirs.CacheDir}/installation-id`);

  expect(await getInstallationIdAtLaunch()).not.toBe(firstId);
});
