/** A field is null in a build that does not configure it. */
export type PrivacyLinks = {
  policyUrl: string | null;
  deletionUrl: string | null;
  contactEmail: string | null;
};

const SITE_URL_PATTERN = /^https:\/\/[^\s/?#][^\s?#]*$/;
/** Accepts no character that HTML or a mailto URL would have to escape. */
const CONTACT_EMAIL_PATTERN = /^[\w.+-]+@[\w-]+(\.[\w-]+)+$/;

/** `siteUrl` is the directory that serves the pages of site/. An absent or malformed value gives no link. */
export function buildPrivacyLinks(siteUrl = '', contactEmail = ''): PrivacyLinks {
  const buildPageUrl = (fileName: string) =>
    SITE_URL_PATTERN.test(siteUrl) ? `${siteUrl.replace(/\/$/, '')}/${fileName}` : null;
  return {
    policyUrl: buildPageUrl('privacy.html'),
    deletionUrl: buildPageUrl('delete-account.html'),
    contactEmail: CONTACT_EMAIL_PATTERN.test(contactEmail) ? contactEmail : null,
  };
}
