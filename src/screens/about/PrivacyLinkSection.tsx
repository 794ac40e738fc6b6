import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';

const EMAIL_URL_PREFIX = 'mailto:';

/** Links the hosted pages and the contact address that this build configures. */
export function PrivacyLinkSection() {
  const t = useTranslator();
  const { privacyLinks, urlOpener } = useRuntime().services;
  const { policyUrl, deletionUrl, contactEmail } = privacyLinks;
  const [failedAddress, setFailedAddress] = useState<string | null>(null);

  function openAddress(address: string, urlPrefix = ''): void {
    setFailedAddress(null);
    urlOpener.openUrl(urlPrefix + address).catch(() => setFailedAddress(address));
  }

  if (!policyUrl && !contactEmail) {
    return null;
  }
  return (
    <Section title={t('about.privacy.links.title')}>
      {failedAddress && (
        <Notice isError message={t('about.privacy.links.failed', { address: failedAddress })} />
      )}
      {policyUrl && (
        <ListRow
          icon={FileText}
          title={t('about.privacy.links.policy')}
          subtitle={t('about.privacy.links.opensBrowser')}
          onPress={() => openAddress(policyUrl)}
        />
      )}
      {deletionUrl && (
        <ListRow
          icon={UserX}
          title={t('about.privacy.links.deletion')}
          subtitle={t('about.privacy.links.opensBrowser')}
          onPress={() => openAddress(deletionUrl)}
        />
      )}
      {contactEmail && (
        <ListRow
          icon={Mail}
          title={t('about.privacy.links.contact')}
          subtitle={contactEmail}
          onPress={() => openAddress(contactEmail, EMAIL_URL_PREFIX)}
        />
      )}
    </Section>
  );
}
