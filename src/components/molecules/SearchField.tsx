import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../atoms/Icon';
import { Input } from '../atoms/Input';
import { Touchable } from '../atoms/Touchable';

type Props = {
  label: string;
  query: string;
  onChange(query: string): void;
  onFocus?(): void;
  autoFocus?: boolean;
};

const MAX_QUERY_LENGTH = 100;

/** The first keystroke mounts this button, so its cross is two views: an SVG mounts far more slowly. */
function ClearButton({ onPress }: { onPress(): void }) {
  const t = useTranslator();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={t('search.clear')} onPress={onPress} style={styles.clearButton}>
      <View style={[styles.stroke, { backgroundColor: colors.brand, transform: [{ rotate: '45deg' }] }]} />
      <View style={[styles.stroke, { backgroundColor: colors.brand, transform: [{ rotate: '-45deg' }] }]} />
    </Touchable>
  );
}

export function SearchField({ label, query, onChange, onFocus, autoFocus }: Props) {
  const clearQuery = () => onChange('');
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      onFocus={onFocus}
      maxLength={MAX_QUERY_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} color="textSecondary" />}
      trailing={query !== '' && <ClearButton onPress={clearQuery} />}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  stroke: { position: 'absolute', width: 17, height: 1.6, borderRadius: radius.pill },
});
