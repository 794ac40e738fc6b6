import { CommonActions } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import Flower from 'lucide-react-native/icons/flower-2';
import Landmark from 'lucide-react-native/icons/landmark';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Printer from 'lucide-react-native/icons/printer';
import Sparkles from 'lucide-react-native/icons/sparkles';
import BookUser from 'lucide-react-native/icons/book-user';
import Users from 'lucide-react-native/icons/users';
import { Tile, TileGrid, type TileTone } from '../../components/molecules/Tile';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { MessageKey } from '../../i18n/messageKey';
import { useTranslator } from '../../i18n/useTranslator';
import type { ParameterlessRoute } from '../../types/routes';

type Tool = {
  route: ParameterlessRoute;
  icon: LucideIcon;
  titleKey: MessageKey;
  subtitleKey: MessageKey;
  tone?: TileTone;
};

const TOOLS: Tool[] = [
  { route: 'Times', icon: Clock, titleKey: 'times.title', subtitleKey: 'more.subtitles.times', tone: 'deep' },
  {
    route: 'Festivals',
    icon: Sparkles,
    titleKey: 'festivals.title',
    subtitleKey: 'more.subtitles.festivals',
    tone: 'gold',
  },
  { route: 'MyEvents', icon: BookUser, titleKey: 'myEvents.title', subtitleKey: 'myEvents.subtitle' },
  {
    route: 'Converter',
    icon: ArrowLeftRight,
    titleKey: 'converter.title',
    subtitleKey: 'more.subtitles.converter',
  },
  { route: 'FireTemples', icon: Landmark, titleKey: 'temples.title', subtitleKey: 'more.subtitles.temples' },
  {
    route: 'RemembranceStart',
    icon: Flower,
    titleKey: 'remembrance.start.title',
    subtitleKey: 'remembrance.start.subtitle',
  },
  { route: 'Naamgrahan', icon: ScrollText, titleKey: 'naamgrahan.title', subtitleKey: 'naamgrahan.subtitle' },
  { route: 'Family', icon: Users, titleKey: 'family.title', subtitleKey: 'family.subtitle' },
  { route: 'Print', icon: Printer, titleKey: 'print.title', subtitleKey: 'print.subtitle' },
];

export function ToolTiles() {
  const t = useTranslator();
  const { dispatch } = useAppNavigation();
  return (
    <TileGrid>
      {TOOLS.map(({ route, icon, titleKey, subtitleKey, tone }) => (
        <Tile
          key={route}
          icon={icon}
          title={t(titleKey)}
          subtitle={t(subtitleKey)}
          tone={tone}
          onPress={() => dispatch(CommonActions.navigate(route))}
        />
      ))}
    </TileGrid>
  );
}
