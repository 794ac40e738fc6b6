import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, AppState, Linking, Share } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { findBestLanguageTag, getTimeZone, uses24HourClock } from 'react-native-localize';
import { LANGUAGES } from '../../types/language';
import type {
  AppStateService,
  Clock,
  DeviceSettings,
  Display,
  Haptics,
  IdleScheduler,
  NetworkStatus,
  Sharing,
  Splash,
  UrlOpener,
} from '../system';

export const deviceClock: Clock = {
  getNowMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = BackgroundTimer.setTimeout(callback, delayMs);
    return () => BackgroundTimer.clearTimeout(timerId);
  },
};

/** React Native provides this function, but does not declare its type. */
declare function requestIdleCallback(callback: () => void): unknown;

export const deviceIdleScheduler: IdleScheduler = { scheduleTask: task => requestIdleCallback(task) };

export const deviceAppState: AppStateService = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports 'inactive' under a system dialog, while the app is still visible.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

export const deviceSettings: DeviceSettings = {
  getTimeZone,
  getHourFormat: () => (uses24HourClock() ? '24h' : '12h'),
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
};

export const deviceNetwork: NetworkStatus = {
  subscribe(listener) {
    // The default reachability check would poll a third-party URL.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(state => listener(state.isConnected !== false));
  },
};

export const deviceDisplay: Display = {
  setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  keepAwake() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};

export const deviceHaptics: Haptics = {
  playSelection: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
};

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};

export const deviceSplash: Splash = { hide: () => void BootSplash.hide({ fade: true }) };

export const deviceUrlOpener: UrlOpener = { openUrl: url => Linking.openURL(url) };
