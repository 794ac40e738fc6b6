// Only the native module is replaced, so notifee's own validators and platform branches run.
const PAYLOAD = {
  channel: 'reminders',
  channelName: 'Events and festivals',
  title: 'Rustom',
  body: 'Birthday',
  url: 'divo://event/1',
};
const FIRE_AT_MS = Date.parse('2100-01-01T08:00Z');
const NOTIFICATION = { data: { url: PAYLOAD.url } };
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';

const NATIVE_RESULTS = {
  addListener: null,
  removeListeners: null,
  cancelTriggerNotification: null,
  createChannel: null,
  createChannels: null,
  createTriggerNotification: null,
  displayNotification: null,
  getInitialNotification: null,
  getNotificationSettings: { authorizationStatus: 1, android: { alarm: 1 } },
  getPowerManagerInfo: { activity: null },
  isBatteryOptimizationEnabled: false,
  isChannelBlocked: false,
  openAlarmPermissionSettings: null,
  openBatteryOptimizationSettings: null,
  openNotificationSettings: null,
  openPowerManagerSettings: null,
};

function createGateway(platform, apiLevel = 34) {
  jest.resetModules();
  const { DeviceEventEmitter, Linking, NativeModules, Platform } = jest.requireActual('react-native');
  Object.defineProperties(Platform, { OS: { value: platform }, Version: { value: apiLevel } });
  const native = Object.fromEntries(
    Object.entries(NATIVE_RESULTS).map(([method, result]) => [method, jest.fn().mockResolvedValue(result)]),
  );
  NativeModules.NotifeeApiModule = { ...native, ANDROID_API_LEVEL: apiLevel };
  const notifee = jest.requireActual('@notifee/react-native');
  const gateway = jest.requireActual('./notifeePushGateway').createNotifeePushGateway();
  const emitEvent = (eventName, typeName) =>
    DeviceEventEmitter.emit(eventName, {
      type: notifee.EventType[typeName],
      detail: { notification: NOTIFICATION },
    });
  return { gateway, native, notifee, emitEvent, Linking };
}

async function subscribeToTaps(gateway) {
  const urls = [];
  gateway.subscribeToTaps(url => urls.push(url));
  await new Promise(resolve => setTimeout(resolve));
  return urls;
}

test('setChannelNames renames both channels', async () => {
  const { gateway, native } = createGateway('android');

  await gateway.setChannelNames({ reminders: 'પ્રસંગો', gahAlerts: 'ગેહ' });

  expect(native.createChannels.mock.lastCall[0]).toMatchObject([
    { id: 'reminders', name: 'પ્રસંગો' },
    { id: 'gahAlerts', name: 'ગેહ' },
  ]);
});

describe('schedule', () => {
  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s, uses %s', async (settingName, expectedTypeName) => {
    const { gateway, native, notifee } = createGateway('android');
    native.getNotificationSettings.mockResolvedValue({
      android: { alarm: notifee.AndroidNotificationSetting[settingName] },
    });

    await gateway.schedule('id', FIRE_AT_MS, PAYLOAD);

    expect(native.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'id' },
      { timestamp: FIRE_AT_MS, alarmManager: { type: notifee.AlarmType[expectedTypeName] } },
    ]);
  });

  test('moves a past timestamp, which notifee rejects, a few seconds ahead', async () => {
    const { gateway, native } = createGateway('ios');

    await gateway.schedule('id', Date.now() - 1, PAYLOAD);

    const [, { timestamp }] = native.createTriggerNotification.mock.lastCall;
    expect(timestamp - Date.now()).toBeLessThanOrEqual(5000);
  });

  test('sets the press action, without which a tap does nothing', async () => {
    const { gateway, native } = createGateway('android');

    await gateway.schedule('id', FIRE_AT_MS, PAYLOAD);

    expect(native.createTriggerNotification.mock.lastCall[0]).toMatchObject({
      data: { url: PAYLOAD.url },
      android: { pressAction: { launchActivity: 'default' } },
    });
  });

  test('creates the channel that the notification names', async () => {
    const { gateway, native } = createGateway('android');

    await gateway.schedule('id', FIRE_AT_MS, { ...PAYLOAD, channel: 'gahAlerts', channelName: 'Geh alerts' });

    expect(native.createChannel.mock.lastCall).toMatchObject([
      { id: 'gahAlerts', name: 'Geh alerts', sound: 'default' },
    ]);
    expect(native.createTriggerNotification.mock.lastCall[0].android.channelId).toBe('gahAlerts');
  });

  test('sets a sound on iOS, where the default is silence', async () => {
    const { gateway, native } = createGateway('ios');

    await gateway.schedule('id', FIRE_AT_MS, PAYLOAD);

    expect(native.createTriggerNotification.mock.lastCall[0].ios.sound).toBe('default');
  });
});

test.each([
  ['android', { title: 'Homi &amp; &lt;Roshan&gt;', body: 'One<br>Two' }],
  ['ios', { title: 'Homi & <Roshan>', body: 'One\nTwo' }],
])('displays text literally on %s', async (platform, expectedText) => {
  const { gateway, native } = createGateway(platform);

  await gateway.display({ ...PAYLOAD, title: 'Homi & <Roshan>', body: 'One\nTwo' });

  expect(native.displayNotification.mock.lastCall).toMatchObject([expectedText]);
});

test('alerts once when a trigger and its backup are both displayed', async () => {
  const { gateway, native } = createGateway('android');

  await gateway.schedule('id', FIRE_AT_MS, PAYLOAD);
  await gateway.display(PAYLOAD, 'id');

  const expectedNotification = { id: 'id', android: { onlyAlertOnce: true } };
  expect(native.createTriggerNotification.mock.lastCall[0]).toMatchObject(expectedNotification);
  expect(native.displayNotification.mock.lastCall[0]).toMatchObject(expectedNotification);
});

test.each([
  ['android', true],
  ['ios', false],
])('on %s, needsBackupAlarm is %s', (platform, expectedValue) => {
  expect(createGateway(platform).gateway.needsBackupAlarm).toBe(expectedValue);
});

test('cancels the trigger and not a displayed notification', async () => {
  const { gateway, native } = createGateway('ios');

  await gateway.cancel('id');

  expect(native.cancelTriggerNotification).toHaveBeenCalledWith('id');
});

describe('system settings', () => {
  test.each([
    ['ios', 0, 'NOT_DETERMINED', 'undetermined'],
    ['ios', 0, 'DENIED', 'denied'],
    ['ios', 0, 'PROVISIONAL', 'granted'],
    ['android', 32, 'DENIED', 'denied'],
    ['android', 33, 'DENIED', 'deniedOrUndetermined'],
    ['android', 33, 'AUTHORIZED', 'granted'],
  ])('on %s at API level %i, maps %s to %s', async (platform, apiLevel, statusName, expectedPermission) => {
    const { gateway, native, notifee } = createGateway(platform, apiLevel);
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: notifee.AuthorizationStatus[statusName],
    });

    expect(await gateway.getPermission()).toBe(expectedPermission);
  });

  test.each(['android', 'ios'])('lists no restriction on an unrestricted %s phone', async platform => {
    expect(await createGateway(platform, 30).gateway.listRestrictions()).toEqual([]);
  });

  test('lists each Android restriction', async () => {
    const { gateway, native, notifee } = createGateway('android');
    native.isChannelBlocked.mockResolvedValue(true);
    native.getNotificationSettings.mockResolvedValue({
      android: { alarm: notifee.AndroidNotificationSetting.DISABLED },
    });
    native.isBatteryOptimizationEnabled.mockResolvedValue(true);
    native.getPowerManagerInfo.mockResolvedValue({ activity: 'AutoStartManagementActivity' });

    expect(await gateway.listRestrictions()).toEqual([
      'reminderChannel',
      'gahAlertChannel',
      'exactAlarms',
      'battery',
      'powerManager',
      'hibernation',
    ]);
  });

  test.each([
    ['notifications', 'openNotificationSettings', [null]],
    ['reminderChannel', 'openNotificationSettings', ['reminders']],
    ['gahAlertChannel', 'openNotificationSettings', ['gahAlerts']],
    ['exactAlarms', 'openAlarmPermissionSettings', []],
    ['battery', 'openBatteryOptimizationSettings', []],
    ['powerManager', 'openPowerManagerSettings', []],
  ])('opens the Android page for %s', async (page, expectedMethod, expectedArguments) => {
    const { gateway, native } = createGateway('android');

    await gateway.openSettings(page);

    expect(native[expectedMethod].mock.calls).toEqual([expectedArguments]);
  });

  test.each([
    ['ios', 'notifications'],
    ['android', 'hibernation'],
  ])('opens the settings of the app on %s for %s', async (platform, page) => {
    const { gateway, Linking } = createGateway(platform);

    await gateway.openSettings(page);

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('taps', () => {
  test.each([FOREGROUND_EVENT, BACKGROUND_EVENT])(
    'reports a press, and no delivery, from %s',
    async eventName => {
      const { gateway, emitEvent } = createGateway('ios');
      const urls = await subscribeToTaps(gateway);

      emitEvent(eventName, 'DELIVERED');
      emitEvent(eventName, 'PRESS');

      expect(urls).toEqual([PAYLOAD.url]);
    },
  );

  test('buffers a press that precedes the subscription', async () => {
    const { gateway, emitEvent } = createGateway('ios');

    emitEvent(FOREGROUND_EVENT, 'PRESS');

    expect(await subscribeToTaps(gateway)).toEqual([PAYLOAD.url]);
  });

  test('reports the notification that launched the app on Android', async () => {
    const { gateway, native } = createGateway('android');
    native.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

    expect(await subscribeToTaps(gateway)).toEqual([PAYLOAD.url]);
  });

  test('reports a launch once when it also arrives as an event', async () => {
    const { gateway, native, emitEvent } = createGateway('android');
    native.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

    emitEvent(FOREGROUND_EVENT, 'PRESS');

    expect(await subscribeToTaps(gateway)).toEqual([PAYLOAD.url]);
  });
});
