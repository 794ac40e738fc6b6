import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/molecules/ListRow';
import { Prompt } from '../../components/molecules/Prompt';
import { SearchField } from '../../components/molecules/SearchField';
import { isTimeZone } from '../../features/calendar/timeZone';
import { searchCities } from '../../features/cities/citySearch';
import { formatCityArea, formatPlaceName } from '../../features/cities/cityText';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { City } from '../../types/city';

type Props = {
  onSelect(city: City): void;
  /** Shown above the suggestions while the field is empty. */
  children?: ReactNode;
};

function CityResults({ query, onSelect }: { query: string; onSelect(city: City): void }) {
  const t = useTranslator();
  // No date can be computed for a city whose zone is unknown to this phone.
  const cities = searchCities(query).filter(city => isTimeZone(city.timeZone));
  if (cities.length === 0) {
    return (
      <Prompt icon={MapPinOff} title={t('city.search.emptyTitle')} message={t('city.search.emptyMessage')} />
    );
  }
  // Index keys let a keystroke update the rows, which is faster than mounting new ones.
  return cities.map((city, index) => (
    <ListRow
      key={index}
      title={formatPlaceName(city.name, t)}
      subtitle={formatCityArea(city, t)}
      onPress={() => onSelect(city)}
    />
  ));
}

export function CitySearch({ onSelect, children }: Props) {
  const t = useTranslator();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <View style={styles.list}>
      <SearchField label={t('city.search.label')} query={query} onChange={setQuery} />
      {query === '' && children}
      <CityResults query={deferredQuery} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs } });
