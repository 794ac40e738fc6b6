import { launchApp, performAction } from '../../tests/support/launchApp';

test('reapplies the theme on foreground, for a window that was created after launch', async () => {
  const { services } = await launchApp({ settings: { theme: 'dark' } });
  services.display.state.theme = 'system';

  await performAction(() => services.appState.emit(true));

  expect(services.display.state.theme).toBe('dark');
});
