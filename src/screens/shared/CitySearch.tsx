import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/molecules/ListRow';
import { Prompt } from '../../components/molecules/Prompt';
import { SearchField } from '../../components/molecules/SearchField';
import { isTimeZone } from '../../features/calendar/timeZone';
import { searchCities } from '../../features/cities/citySearch';
import { spacing } from '../../theme/metrics';
import type { City } from '../../types/city';

type Props = {
  onSelect(city: City): void;
  /** Shown above the suggestions while the field is empty. */
  children?: ReactNode;
};

export function CitySearch({ onSelect, children }: Props) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  // No date can be computed for a city whose zone is unknown to this phone.
  const cities = searchCities(deferredQuery).filter(city => isTimeZone(city.timeZone));
  return (
    <View style={styles.list}>
      <SearchField label="Search for a city" query={query} onChange={setQuery} />
      {query === '' && children}
      {cities.map(city => (
        <ListRow
          key={city.id}
          title={city.region ? `${city.name}, ${city.region}` : city.name}
          subtitle={city.country}
          onPress={() => onSelect(city)}
        />
      ))}
      {cities.length === 0 && (
        <Prompt
          icon={MapPinOff}
          title="No city found"
          message="Check the spelling, or choose the nearest large city. Its times will be very close to yours."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs } });
