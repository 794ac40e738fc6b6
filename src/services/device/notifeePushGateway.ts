import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { COLORS_BY_SCHEME } from '../../theme/colors';
import type { PushPayload } from '../../types/notification';
import type { DeliveryRestriction, PushGateway, SystemPermission, SystemSettingsPage } from '../pushGateway';
import { startTapListener } from './notifeeTaps';

/** notifee throws for a timestamp that is not in the future, and iOS truncates it to a second. */
const MIN_TRIGGER_DELAY_MS = 5000;

const FIRST_API_LEVEL_WITH_HIBERNATION = 31;
const FIRST_API_LEVEL_WITH_PROMPT = 33;

function buildChannel(id: string, name: string): AndroidChannel {
  return { id, name, importance: AndroidImportance.HIGH, sound: 'default' };
}

/** notifee parses titles and bodies as HTML on Android. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;').replaceAll('\n', '<br>')
    : text;
}

function buildNotification({ channel, title, body, url }: PushPayload): Notification {
  return {
    title: encodeText(title),
    body: encodeText(body),
    data: { url },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: COLORS_BY_SCHEME.light.brandFill,
      showTimestamp: true,
      // A delayed trigger and its backup have the same id, and either can be displayed first.
      onlyAlertOnce: true,
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
      // Without `pressAction`, a tap does not open the app.
      pressAction: { id: 'default' },
      // Android 7 has no channels and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: { sound: 'default' },
  };
}

async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function schedule(id: string, fireAtMs: number, payload: PushPayload): Promise<void> {
  await notifee.createChannel(buildChannel(payload.channel, payload.channelName));
  // notifee drops an exact alarm without an error when the permission for it is missing.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    { ...buildNotification(payload), id },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(fireAtMs, Date.now() + MIN_TRIGGER_DELAY_MS),
      alarmManager: { type: alarmType },
    },
  );
}

async function getPermission(): Promise<SystemPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT
        ? 'deniedOrUndetermined'
        : 'denied';
    default:
      return 'granted';
  }
}

async function listRestrictions(): Promise<DeliveryRestriction[]> {
  const checks: [DeliveryRestriction, boolean][] = [
    ['reminderChannel', await notifee.isChannelBlocked('reminders')],
    ['gahAlertChannel', await notifee.isChannelBlocked('gahAlerts')],
    ['exactAlarms', !(await canScheduleExactAlarms())],
    ['battery', await notifee.isBatteryOptimizationEnabled()],
    // Only the presence of a manufacturer's power manager can be read, not its setting for this app.
    ['powerManager', Boolean((await notifee.getPowerManagerInfo()).activity)],
    // Android force-stops an app that is unused for a few months. notifee cannot read the exemption.
    ['hibernation', Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_HIBERNATION],
  ];
  return checks.filter(([, isRestricted]) => isRestricted).map(([restriction]) => restriction);
}

function openSettings(page: SystemSettingsPage): Promise<void> {
  switch (page) {
    case 'notifications':
      // `openNotificationSettings` does nothing on iOS.
      return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
    case 'reminderChannel':
      return notifee.openNotificationSettings('reminders');
    case 'gahAlertChannel':
      return notifee.openNotificationSettings('gahAlerts');
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'battery':
      return notifee.openBatteryOptimizationSettings();
    case 'powerManager':
      return notifee.openPowerManagerSettings();
    case 'hibernation':
      return Linking.openSettings();
  }
}

/** Call it from the entry point, where notifee requires its background handler to be registered. */
export function createNotifeePushGateway(): PushGateway {
  return {
    needsBackupAlarm: Platform.OS === 'android',
    async register() {
      await notifee.requestPermission();
    },
    schedule,
    cancel: id => notifee.cancelTriggerNotification(id),
    async display(payload, id) {
      await notifee.createChannel(buildChannel(payload.channel, payload.channelName));
      await notifee.displayNotification({ ...buildNotification(payload), ...(id && { id }) });
    },
    setChannelNames: names =>
      notifee.createChannels(Object.entries(names).map(([id, name]) => buildChannel(id, name))),
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    getPermission,
    listRestrictions,
    openSettings,
    subscribeToTaps: startTapListener(),
  };
}
