import { buildPrivacyLinks } from './privacyLinks';

test.each(['https://example.org/divo', 'https://example.org/divo/'])('links both pages under %s', siteUrl => {
  expect(buildPrivacyLinks(siteUrl, 'privacy@example.org')).toEqual({
    policyUrl: 'https://example.org/divo/privacy.html',
    deletionUrl: 'https://example.org/divo/delete-account.html',
    contactEmail: 'privacy@example.org',
  });
});

test.each([undefined, '', 'example.org', 'http://example.org', 'https://', 'https://example.org/?page=1'])(
  'links no page for the siteUrl %p',
  siteUrl => {
    expect(buildPrivacyLinks(siteUrl)).toMatchObject({ policyUrl: null, deletionUrl: null });
  },
);

test.each([undefined, '', 'privacy', 'Divo <privacy@example.org>'])(
  'drops the contactEmail %p',
  contactEmail => {
    expect(buildPrivacyLinks('https://example.org', contactEmail).contactEmail).toBeNull();
  },
);
