import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sun from 'lucide-react-native/icons/sun';
import { ListRow } from '../../components/molecules/ListRow';
import { formatNamedDay } from '../../features/calendar/parsiNames';
import { getDayMeaning } from '../../features/festivals/dayMeaning';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import type { NamedDay } from '../../types/calendar';

const NAMED_DAY_ICONS = { roj: Sun, gatha: ScrollText };

/** A link to Roj Detail. `subtitle` defaults to the meaning of `day`. */
export function NamedDayRow({ day, subtitle }: { day: NamedDay; subtitle?: string }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      icon={NAMED_DAY_ICONS[day.kind]}
      title={formatNamedDay(day, t)}
      subtitle={subtitle ?? getDayMeaning(day, t).meaning}
      onPress={() => navigate('RojDetail', { day })}
    />
  );
}
