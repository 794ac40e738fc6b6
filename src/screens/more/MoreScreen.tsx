import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Clock from 'lucide-react-native/icons/clock';
import Flower from 'lucide-react-native/icons/flower-2';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserRound from 'lucide-react-native/icons/user-round';
import { AppText } from '../../components/atoms/AppText';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { TabScreen } from '../shared/TabScreen';
import {
  listReckoningOptions,
  MUKTAD_OPTIONS,
  NAME_SCRIPT_OPTIONS,
  THEME_OPTIONS,
} from '../shared/settingOptions';
import { SettingRow } from '../shared/SettingRow';

export function MoreScreen() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const city = useSetting('city');
  return (
    <TabScreen>
      <ScrollContent>
        <AppText role="heading" variant="title" color="brand">
          More
        </AppText>
        <Section title="Almanac">
          <ListRow
            icon={Clock}
            iconColor="accent"
            title="Times"
            subtitle="Geh and Choghadiya"
            onPress={() => navigate('Times')}
          />
          <ListRow
            icon={Sparkles}
            iconColor="accent"
            title="Festivals"
            subtitle="Holy days and the 30 Roj"
            onPress={() => navigate('Festivals')}
          />
          <ListRow
            icon={ArrowLeftRight}
            iconColor="accent"
            title="Date converter"
            subtitle="Find the Roj of any date"
            onPress={() => navigate('Converter')}
          />
          <ListRow
            icon={Landmark}
            iconColor="accent"
            title="Fire temples"
            subtitle="Follow a Salgreh"
            onPress={() => navigate('FireTemples')}
          />
        </Section>
        <Section title="Settings">
          <ListRow
            icon={MapPin}
            title="Your city"
            subtitle={`${city.name}, ${city.country}`}
            onPress={() => navigate('CityPicker')}
          />
          <ListRow
            icon={Bell}
            title="Notifications"
            subtitle="Reminders and Geh alerts"
            onPress={() => navigate('Notifications')}
          />
          <SettingRow icon={SunMoon} title="Theme" settingKey="theme" options={THEME_OPTIONS} />
          <SettingRow
            icon={Languages}
            title="Roj and Geh names"
            settingKey="nameScript"
            options={NAME_SCRIPT_OPTIONS}
          />
          <SettingRow
            icon={CalendarCog}
            title="Reckoning"
            settingKey="reckoning"
            options={listReckoningOptions(t)}
          />
          <SettingRow icon={Flower} title="Muktad" settingKey="muktadDayCount" options={MUKTAD_OPTIONS} />
        </Section>
        <Section title="Your data">
          <ListRow
            icon={UserRound}
            title="Account"
            subtitle="Keep your events on every phone"
            onPress={() => navigate('Account')}
          />
          <ListRow
            icon={FolderSync}
            title="Backup, export and import"
            subtitle="Move your dates in and out"
            onPress={() => navigate('Transfer')}
          />
          <ListRow
            icon={Info}
            title="About"
            subtitle="Privacy, sources and version"
            onPress={() => navigate('About')}
          />
        </Section>
      </ScrollContent>
    </TabScreen>
  );
}
