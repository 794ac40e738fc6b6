import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslator } from '../../i18n/useTranslator';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Input } from '../atoms/Input';

type Props = {
  label: string;
  query: string;
  onChange(query: string): void;
  onFocus?(): void;
  autoFocus?: boolean;
};

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, query, onChange, onFocus, autoFocus }: Props) {
  const t = useTranslator();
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
      trailing={
        query !== '' && <IconButton icon={X} label={t('search.clear')} onPress={() => onChange('')} />
      }
    />
  );
}
