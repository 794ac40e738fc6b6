import { buildPrivacyLinks } from '../../src/config/privacyLinks';
import type { AccountServices } from '../../src/services/account';
import type { Services } from '../../src/services/services';
import { createUrlEmitter } from '../../src/services/urlEmitter';
import { createEmitter } from './emitter';
import { createFakeBackgroundScheduler } from './fakeBackgroundScheduler';
import { createFakeClock } from './fakeClock';
import { createFakeFileExchange } from './fakeFileExchange';
import { createFakePdfRenderer } from './fakePdfRenderer';
import { createFakePushGateway } from './fakePushGateway';
import { createFakeStorage } from './fakeStorage';
import {
  createFakeDateTimePicker,
  createFakeDeviceSettings,
  createFakeDisplay,
  createFakeLocation,
  createFakeSharing,
  createFakeUrlOpener,
} from './fakeSystem';
import { createFakeViewCapture } from './fakeViewCapture';
import { createFakeWidgetBridge } from './fakeWidgetBridge';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Creates one phone in memory, with no backend. `now` is an ISO instant. */
export function createFakeServices({ now = '2024-08-15T10:00:00+05:30', timeZone = 'Asia/Kolkata' } = {}) {
  const clock = createFakeClock(Date.parse(now));
  return {
    appVersion: '1.0 (1)',
    appState: createEmitter<boolean>(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    clock,
    dateTimePicker: createFakeDateTimePicker(),
    deviceSettings: createFakeDeviceSettings(timeZone),
    display: createFakeDisplay(),
    fileExchange: createFakeFileExchange(),
    haptics: { playSelection() {}, playSuccess() {} },
    // Never idle, so that a test mounts only the tabs that it opens.
    idleScheduler: { scheduleTask() {} },
    links: createUrlEmitter(),
    location: createFakeLocation(),
    network: createEmitter<boolean>(),
    pdfRenderer: createFakePdfRenderer(),
    privacyLinks: buildPrivacyLinks('https://example.org', 'privacy@example.org'),
    pushGateway: createFakePushGateway(clock),
    sharing: createFakeSharing(),
    splash: { hide() {} },
    storage: createFakeStorage(),
    urlOpener: createFakeUrlOpener(),
    viewCapture: createFakeViewCapture(),
    widgetBridge: createFakeWidgetBridge(),
    account: null as AccountServices | null,
  } satisfies Services;
}
