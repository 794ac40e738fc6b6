import type { LucideIcon } from 'lucide-react-native';
import { ListRow } from '../../components/molecules/ListRow';
import { formatNamedDay } from '../../features/calendar/parsiNames';
import { getDayMeaning } from '../../features/festivals/dayMeaning';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import type { NamedDay } from '../../types/calendar';

type Props = { day: NamedDay; subtitle?: string; icon?: LucideIcon };

/** A link to Roj Detail. `subtitle` defaults to the meaning of `day`. */
export function NamedDayRow({ day, subtitle, icon }: Props) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      icon={icon}
      title={formatNamedDay(day, t)}
      subtitle={subtitle ?? getDayMeaning(day, t).meaning}
      onPress={() => navigate('RojDetail', { day })}
    />
  );
}
