import 'react-native-get-random-values';
import { registerApp } from './src/app/registerApp';
import { createAppRuntime } from './src/runtime/createAppRuntime';
import { createDeviceServices } from './src/services/device/createDeviceServices';

registerApp(createAppRuntime(createDeviceServices()));
