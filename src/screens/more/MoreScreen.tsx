import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Flower from 'lucide-react-native/icons/flower-2';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { AppText } from '../../components/atoms/AppText';
import { Deferred } from '../../components/atoms/Deferred';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { formatCityAndCountry } from '../../features/cities/cityText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { TabScreen } from '../shared/TabScreen';
import {
  LANGUAGE_OPTIONS,
  listMuktadOptions,
  listNameScriptOptions,
  listPrayerScriptOptions,
  listReckoningOptions,
  listThemeOptions,
} from '../shared/settingOptions';
import { SettingRow } from '../shared/SettingRow';
import { TimetableRow } from '../shared/TimetableRow';
import { ToolTiles } from './ToolTiles';

export function MoreScreen() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const city = useSetting('city');
  return (
    <TabScreen>
      <ScrollContent>
        <AppText role="heading" variant="title" color="brand">
          {t('more.title')}
        </AppText>
        <ToolTiles />
        <Deferred>
          <Section title={t('more.sections.settings')}>
            <SettingRow
              icon={Languages}
              title={t('settings.names.language')}
              settingKey="language"
              options={LANGUAGE_OPTIONS}
            />
            <SettingRow
              icon={BookOpen}
              title={t('settings.names.prayerScript')}
              settingKey="prayerScript"
              options={listPrayerScriptOptions(t)}
            />
            <ListRow
              icon={MapPin}
              title={t('city.title')}
              subtitle={formatCityAndCountry(city, t)}
              onPress={() => navigate('CityPicker')}
            />
            <ListRow
              icon={Bell}
              title={t('notifications.title')}
              subtitle={t('more.subtitles.notifications')}
              onPress={() => navigate('Notifications')}
            />
            <SettingRow
              icon={SunMoon}
              title={t('settings.names.theme')}
              settingKey="theme"
              options={listThemeOptions(t)}
            />
            {t.language === 'en' && (
              <SettingRow
                icon={CaseSensitive}
                title={t('settings.names.nameScript')}
                settingKey="nameScript"
                options={listNameScriptOptions(t)}
              />
            )}
            <SettingRow
              icon={CalendarCog}
              title={t('settings.names.reckoning')}
              settingKey="reckoning"
              options={listReckoningOptions(t)}
            />
            <TimetableRow />
            <SettingRow
              icon={Flower}
              title={t('settings.names.muktadDayCount')}
              settingKey="muktadDayCount"
              options={listMuktadOptions(t)}
            />
          </Section>
          <Section title={t('more.sections.data')}>
            <ListRow
              icon={UserRound}
              title={t('account.title')}
              subtitle={t('more.subtitles.account')}
              onPress={() => navigate('Account')}
            />
            <ListRow
              icon={FolderSync}
              title={t('transfer.title')}
              subtitle={t('more.subtitles.transfer')}
              onPress={() => navigate('Transfer')}
            />
            <ListRow
              icon={Trash}
              title={t('transfer.trash.title')}
              subtitle={t('transfer.trash.subtitle')}
              onPress={() => navigate('Trash')}
            />
            <ListRow
              icon={Info}
              title={t('about.title')}
              subtitle={t('more.subtitles.about')}
              onPress={() => navigate('About')}
            />
          </Section>
        </Deferred>
      </ScrollContent>
    </TabScreen>
  );
}
