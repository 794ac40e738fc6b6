import type { ComponentProps } from 'react';
import { ListRow } from '../../components/molecules/ListRow';
import { describePrayer, type Prayer, type PrayerText } from '../../features/prayers/prayerCatalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';

type Props = Omit<ComponentProps<typeof ListRow>, 'title' | 'onPress'> & { prayer: Prayer | PrayerText };

/** A row that opens `prayer` in the reader. */
export function PrayerRow({ prayer, ...rowProps }: Props) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { title, subtitle } = describePrayer(prayer, t);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('PrayerReader', { prayerId: prayer.id })}
      {...rowProps}
    />
  );
}
