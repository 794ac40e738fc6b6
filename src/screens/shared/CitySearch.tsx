import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/molecules/ListRow';
import { Prompt } from '../../components/molecules/Prompt';
import { SearchField } from '../../components/molecules/SearchField';
import { isTimeZone } from '../../features/calendar/timeZone';
import { searchCities } from '../../features/cities/citySearch';
import { formatCityArea } from '../../features/cities/cityText';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { City } from '../../types/city';

type Props = {
  onSelect(city: City): void;
  /** Shown above the suggestions while the field is empty. */
  children?: ReactNode;
};

export function CitySearch({ onSelect, children }: Props) {
  const t = useTranslator();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  // No date can be computed for a city whose zone is unknown to this phone.
  const cities = searchCities(deferredQuery).filter(city => isTimeZone(city.timeZone));
  return (
    <View style={styles.list}>
      <SearchField label={t('city.search.label')} query={query} onChange={setQuery} />
      {query === '' && children}
      {/* Index keys let a keystroke update the rows, which is faster than mounting new ones. */}
      {cities.map((city, index) => (
        <ListRow
          key={index}
          title={city.name}
          subtitle={formatCityArea(city, t)}
          onPress={() => onSelect(city)}
        />
      ))}
      {cities.length === 0 && (
        <Prompt
          icon={MapPinOff}
          title={t('city.search.emptyTitle')}
          message={t('city.search.emptyMessage')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs } });
