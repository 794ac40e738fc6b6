import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { AppLogo } from '../../components/atoms/AppLogo';
import { AppText } from '../../components/atoms/AppText';
import { ListRow } from '../../components/molecules/ListRow';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../runtime/RuntimeContext';
import { StackScreen } from '../shared/StackScreen';
import { TextSections } from './TextSections';

const ABOUT_TEXT = {
  Prayers: [
    'The texts were checked by program against a published edition, R. P. Karanjia’s Tamam Khordeh Avesta. That check compares consonants only. No priest has proofread them, so where they differ from your Khordeh Avesta, follow your book.',
  ],
  Dates: [
    'Festival dates and fire temple Salgrehs were compiled from Parsi Times, Parsi Khabar, Frashogard, Encyclopaedia Iranica, Traditional Zoroastrianism, the writings of R. P. Karanjia and D. F. Karaka, and the notices of Zoroastrian associations. Customs vary, so confirm a ceremony with your priest.',
    'The Gujarati names have not been proofread.',
  ],
  Credits: [
    'Cities: adapted from GeoNames (geonames.org), under Creative Commons Attribution 4.0. Their time zones: Timezone Boundary Builder, © OpenStreetMap contributors.',
    'Sun and moon: SunCalc. Icons: Lucide.',
    'Fonts: Manrope, Plus Jakarta Sans and Noto Sans Gujarati, under the SIL Open Font License.',
  ],
};

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { appVersion } = useRuntime().services;
  return (
    <StackScreen title="About">
      <ScrollContent>
        <AppLogo />
        <View>
          <AppText variant="title" color="brand" isCentered>
            Divo
          </AppText>
          <AppText variant="secondary" color="textSecondary" isCentered>{`Version ${appVersion}`}</AppText>
        </View>
        <AppText isCentered>A Parsi calendar, named after the oil lamp that is kept alight at home.</AppText>
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          subtitle="What is kept, and where"
          onPress={() => navigation.navigate('Privacy')}
        />
        <TextSections paragraphsByTitle={ABOUT_TEXT} />
      </ScrollContent>
    </StackScreen>
  );
}
