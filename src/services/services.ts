import type { PrivacyLinks } from '../config/privacyLinks';
import type { AccountServices } from './account';
import type { BackgroundScheduler } from './backgroundScheduler';
import type { DateTimePicker } from './dateTimePicker';
import type { FileExchange } from './fileExchange';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationService } from './location';
import type { PdfRenderer } from './pdfRenderer';
import type { PushGateway } from './pushGateway';
import type {
  AppStateService,
  Clock,
  DeviceSettings,
  Display,
  Haptics,
  IdleScheduler,
  LinkService,
  NetworkStatus,
  Sharing,
  Splash,
  UrlOpener,
} from './system';
import type { ViewCapture } from './viewCapture';
import type { WidgetBridge } from './widgetBridge';

/** Everything that Divo needs from outside JavaScript. An entry point passes it to `createAppRuntime`. */
export type Services = {
  appVersion: string;
  appState: AppStateService;
  backgroundScheduler: BackgroundScheduler;
  clock: Clock;
  dateTimePicker: DateTimePicker;
  deviceSettings: DeviceSettings;
  display: Display;
  fileExchange: FileExchange;
  haptics: Haptics;
  idleScheduler: IdleScheduler;
  links: LinkService;
  location: LocationService;
  network: NetworkStatus;
  pdfRenderer: PdfRenderer;
  privacyLinks: PrivacyLinks;
  pushGateway: PushGateway;
  sharing: Sharing;
  splash: Splash;
  storage: KeyValueStorage;
  urlOpener: UrlOpener;
  viewCapture: ViewCapture;
  widgetBridge: WidgetBridge;
  /** Null in a build with no Firebase configuration. */
  account: AccountServices | null;
};
