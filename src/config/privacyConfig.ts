import { PRIVACY_CONTACT_EMAIL, PRIVACY_SITE_URL } from '@env';
import { buildPrivacyLinks, type PrivacyLinks } from './privacyLinks';

/** Returns the links from `.env`, which Babel inlines at build time. */
export function readPrivacyLinks(): PrivacyLinks {
  return buildPrivacyLinks(PRIVACY_SITE_URL, PRIVACY_CONTACT_EMAIL);
}
