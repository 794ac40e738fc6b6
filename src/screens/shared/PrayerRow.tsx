import type { ComponentProps } from 'react';
import { ListRow } from '../../components/molecules/ListRow';
import { applyOwnText } from '../../features/prayers/ownPrayers';
import { describePrayer, type Prayer } from '../../features/prayers/prayerCatalog';
import { joinDetails } from '../../features/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOwnPrayers } from '../../hooks/usePrayerLists';
import { useTranslator } from '../../i18n/useTranslator';

type Props = Omit<ComponentProps<typeof ListRow>, 'title' | 'onPress'> & { prayer: Prayer };

/** A row that opens `prayer` in the reader. The row of an omitted prayer says so, also after a `subtitle`. */
export function PrayerRow({ prayer, subtitle, ...rowProps }: Props) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const shownPrayer = applyOwnText(prayer, useOwnPrayers());
  const description = describePrayer(shownPrayer, t);
  return (
    <ListRow
      title={description.title}
      subtitle={joinDetails(subtitle, (!subtitle || shownPrayer.kind === 'omitted') && description.subtitle)}
      onPress={() => navigation.navigate('PrayerReader', { prayerId: prayer.id })}
      {...rowProps}
    />
  );
}
