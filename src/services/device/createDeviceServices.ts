import { getBuildNumber, getVersion } from 'react-native-device-info';
import { readPrivacyLinks } from '../../config/privacyConfig';
import type { Services } from '../services';
import { createDeviceAccountServices } from './deviceAccount';
import { createDeviceBackgroundScheduler } from './deviceBackgroundScheduler';
import { createDeviceDateTimePicker } from './deviceDateTimePicker';
import { createDeviceFileExchange } from './deviceFileExchange';
import { createDeviceLinks } from './deviceLinks';
import { deviceLocation } from './deviceLocation';
import { devicePdfRenderer } from './devicePdfRenderer';
import { createDeviceStorage } from './deviceStorage';
import {
  deviceAppState,
  deviceClock,
  deviceDisplay,
  deviceHaptics,
  deviceIdleScheduler,
  deviceNetwork,
  deviceSettings,
  deviceSharing,
  deviceSplash,
  deviceUrlOpener,
} from './deviceSystem';
import { deviceViewCapture } from './deviceViewCapture';
import { createDeviceWidgetBridge } from './deviceWidgetBridge';
import { createNotifeePushGateway } from './notifeePushGateway';

export function createDeviceServices(): Services {
  return {
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    appState: deviceAppState,
    backgroundScheduler: createDeviceBackgroundScheduler(),
    clock: deviceClock,
    dateTimePicker: createDeviceDateTimePicker(),
    deviceSettings,
    display: deviceDisplay,
    fileExchange: createDeviceFileExchange(),
    haptics: deviceHaptics,
    idleScheduler: deviceIdleScheduler,
    links: createDeviceLinks(),
    location: deviceLocation,
    network: deviceNetwork,
    pdfRenderer: devicePdfRenderer,
    privacyLinks: readPrivacyLinks(),
    pushGateway: createNotifeePushGateway(),
    sharing: deviceSharing,
    splash: deviceSplash,
    storage: createDeviceStorage(),
    urlOpener: deviceUrlOpener,
    viewCapture: deviceViewCapture,
    widgetBridge: createDeviceWidgetBridge(),
    account: createDeviceAccountServices(),
  };
}
