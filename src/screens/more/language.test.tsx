import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, pressControl } from '../../../tests/support/launchApp';
import { GUJARATI } from '../../../tests/support/translators';

async function selectLanguage(languageName) {
  await pressButton(/ભાષા/);
  await pressControl('radio', languageName);
}

test('in Gujarati, Today shows the Roj in Gujarati script', async () => {
  await launchApp({ now: '2024-08-15T10:00+05:30' });
  await openTab('More');

  await selectLanguage('ગુજરાતી');

  await openTab(GUJARATI('app.tabs.today'));
  expect(screen.getByText('હોરમઝદ')).toBeOnTheScreen();
});

test.each([
  ['english', 'Hormazd'],
  ['gujarati', 'હોરમઝદ'],
])('names return to the %s script after a change to Gujarati and back', async (nameScript, expectedName) => {
  await launchApp({ now: '2024-08-15T10:00+05:30', settings: { nameScript } });
  await openTab('More');

  await selectLanguage('ગુજરાતી');
  await selectLanguage('English');

  await openTab('Today');
  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});
