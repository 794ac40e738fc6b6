import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { AppLogo } from '../../components/atoms/AppLogo';
import { AppText } from '../../components/atoms/AppText';
import { ListRow } from '../../components/molecules/ListRow';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { StackScreen } from '../shared/StackScreen';
import { TextSections, type TextSection } from './TextSections';

const SECTIONS: TextSection[] = [
  {
    titleKey: 'about.prayers.title',
    paragraphKeys: ['about.prayers.verification', 'about.prayers.gujarati'],
  },
  { titleKey: 'about.dates.title', paragraphKeys: ['about.dates.sources'] },
  { titleKey: 'about.gujarati.title', paragraphKeys: ['about.gujarati.authorship'] },
  {
    titleKey: 'about.credits.title',
    paragraphKeys: ['about.credits.cities', 'about.credits.libraries', 'about.credits.fonts'],
  },
];

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const t = useTranslator();
  const { appVersion } = useRuntime().services;
  return (
    <StackScreen title={t('about.title')}>
      <ScrollContent>
        <AppLogo />
        <View>
          <AppText variant="title" color="brand" isCentered>
            {t('common.appName')}
          </AppText>
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('about.version', { version: appVersion })}
          </AppText>
        </View>
        <AppText isCentered>{t('about.tagline')}</AppText>
        <ListRow
          icon={ShieldCheck}
          title={t('about.privacy.title')}
          subtitle={t('about.privacy.subtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <TextSections sections={SECTIONS} />
      </ScrollContent>
    </StackScreen>
  );
}
