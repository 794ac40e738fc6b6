import { ScrollContent } from '../../components/organisms/ScrollContent';
import { useTranslator } from '../../i18n/useTranslator';
import { StackScreen } from '../shared/StackScreen';
import { PrivacyLinkSection } from './PrivacyLinkSection';
import { TextSections, type TextSection } from './TextSections';

const SECTIONS: TextSection[] = [
  { titleKey: 'about.privacy.withoutAccount.title', paragraphKeys: ['about.privacy.withoutAccount.storage'] },
  {
    titleKey: 'about.privacy.withAccount.title',
    paragraphKeys: ['about.privacy.withAccount.uploaded', 'about.privacy.withAccount.notUploaded'],
  },
  {
    titleKey: 'about.privacy.family.title',
    paragraphKeys: [
      'about.privacy.family.followers',
      'about.privacy.family.owner',
      'about.privacy.family.removal',
    ],
  },
  { titleKey: 'about.privacy.location.title', paragraphKeys: ['about.privacy.location.use'] },
  { titleKey: 'about.privacy.visibility.title', paragraphKeys: ['about.privacy.visibility.titlesAndFiles'] },
  {
    titleKey: 'about.privacy.deletion.title',
    paragraphKeys: ['about.privacy.deletion.account', 'about.privacy.deletion.app'],
  },
];

export function PrivacyScreen() {
  const t = useTranslator();
  return (
    <StackScreen title={t('about.privacy.title')}>
      <ScrollContent>
        <TextSections sections={SECTIONS} />
        <PrivacyLinkSection />
      </ScrollContent>
    </StackScreen>
  );
}
