import type { ComponentProps } from 'react';
import { ListRow } from '../../components/molecules/ListRow';
import { formatPrayerTitle, type Prayer, type PrayerText } from '../../features/prayers/prayerCatalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';

type Props = Omit<ComponentProps<typeof ListRow>, 'title' | 'onPress'> & { prayer: Prayer | PrayerText };

/** A row that opens `prayer` in the reader. */
export function PrayerRow({ prayer, ...rowProps }: Props) {
  const navigation = useAppNavigation();
  const nameScript = useSetting('nameScript');
  return (
    <ListRow
      title={formatPrayerTitle(prayer, nameScript)}
      subtitle={prayer.subtitle}
      onPress={() => navigation.navigate('PrayerReader', { prayerId: prayer.id })}
      {...rowProps}
    />
  );
}
