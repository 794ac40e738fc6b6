import { selectKnownTimeZone } from '../features/calendar/timeZone';
import type { Services } from '../services/services';
import { createCalendarStore } from './calendarStore';
import { createBookmarkStore } from './bookmarkStore';
import { createTranslatorGetter } from './currentTranslator';
import { createDeviceStore } from './deviceStore';
import { createEventStore } from './eventStore';
import { createFamilyStore } from './familyStore';
import { createListStores } from './listStores';
import { createNoticeStore } from './noticeStore';
import { createQuarantineStore } from './quarantineStore';
import { createRecordStorage } from './recordStorage';
import { createSettingsStore } from './settingsStore';
import { createSunTimesStore } from './sunTimesStore';

/** The services and stores that every task and screen can use. */
export type TaskDependencies = ReturnType<typeof createTaskDependencies>;

type TimeZoneSources = { services: Services; settingsStore: ReturnType<typeof createSettingsStore> };

/** Reads the phone's zone now, since `deviceStore` is not refreshed in the background. */
export function readDeviceTimeZone({ services, settingsStore }: TimeZoneSources): string {
  return selectKnownTimeZone(services.deviceSettings.getTimeZone(), settingsStore.getState().city.timeZone);
}

export function createTaskDependencies(services: Services) {
  const recordStorage = createRecordStorage(services.storage);
  const settingsStore = createSettingsStore(recordStorage, services.deviceSettings.getLanguage());
  const eventStore = createEventStore(recordStorage, services.clock, () =>
    readDeviceTimeZone({ services, settingsStore }),
  );
  const deviceStore = createDeviceStore(services);
  const familyStore = createFamilyStore(recordStorage, eventStore);
  return {
    services,
    recordStorage,
    noticeStore: createNoticeStore(),
    quarantineStore: createQuarantineStore(recordStorage),
    deviceStore,
    settingsStore,
    getTranslator: createTranslatorGetter(settingsStore),
    listStores: createListStores(recordStorage),
    bookmarkStore: createBookmarkStore(recordStorage),
    sunTimesStore: createSunTimesStore(recordStorage),
    eventStore,
    familyStore,
    calendarStore: createCalendarStore({ eventStore, familyStore, settingsStore, deviceStore }),
  };
}
