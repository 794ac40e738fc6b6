import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { launchApp, openTab, pressButton } from '../../../tests/support/launchApp';
import { buildPrivacyLinks } from '../../config/privacyLinks';

async function openPrivacyScreen({ siteUrl, contactEmail }) {
  const services = { ...createFakeServices(), privacyLinks: buildPrivacyLinks(siteUrl, contactEmail) };
  await launchApp({ services });
  await openTab('More');
  await pressButton(/^About/);
  await pressButton(/^Privacy/);
  return services;
}

test.each([
  [/^Privacy policy/, 'https://example.org/privacy.html'],
  [/^Request deletion/, 'https://example.org/delete-account.html'],
  [/^Write to us/, 'mailto:privacy@example.org'],
])('%s opens %s', async (name, expectedUrl) => {
  const { urlOpener } = await openPrivacyScreen({
    siteUrl: 'https://example.org',
    contactEmail: 'privacy@example.org',
  });

  await pressButton(name);

  expect(urlOpener.openedUrls).toEqual([expectedUrl]);
});

test('a build with no site and no contact shows no section', async () => {
  await openPrivacyScreen({});

  expect(screen.queryByText('Policy and contact')).toBeNull();
});

test('a build with only a contact links no page', async () => {
  await openPrivacyScreen({ contactEmail: 'privacy@example.org' });

  expect(screen.queryByText('Opens in your browser')).toBeNull();
});

test('shows the address when no app can open it', async () => {
  const { urlOpener } = await openPrivacyScreen({ contactEmail: 'privacy@example.org' });
  urlOpener.state.isFailing = true;

  await pressButton(/^Write to us/);

  expect(screen.getByText(/could not open privacy@example\.org/)).toBeVisible();
});
