// The entry point of a debug build: the device services, with the Firebase emulators as the backend.
import 'react-native-get-random-values';
import { Platform } from 'react-native';
import { isEmulatorSync } from 'react-native-device-info';
import { registerApp } from '../src/app/registerApp';
import { createAppRuntime } from '../src/runtime/createAppRuntime';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { createDeviceAccountServices } from '../src/services/device/deviceAccount';
import { buildEmulatorConfig } from './emulatorConfig';

// An Android emulator reaches the computer's loopback interface at 10.0.2.2. A phone needs `adb reverse`.
const host = Platform.OS === 'android' && isEmulatorSync() ? '10.0.2.2' : '127.0.0.1';
const account = createDeviceAccountServices(buildEmulatorConfig(host));

registerApp(createAppRuntime({ ...createDeviceServices(), account }));
