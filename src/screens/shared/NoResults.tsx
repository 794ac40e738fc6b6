import SearchX from 'lucide-react-native/icons/search-x';
import { Prompt } from '../../components/molecules/Prompt';
import { useTranslator } from '../../i18n/useTranslator';

export function NoResults({ message }: { message?: string }) {
  const t = useTranslator();
  return (
    <Prompt
      icon={SearchX}
      title={t('search.noResults.title')}
      message={message ?? t('search.noResults.message')}
    />
  );
}
