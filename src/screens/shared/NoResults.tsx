import SearchX from 'lucide-react-native/icons/search-x';
import { Prompt } from '../../components/molecules/Prompt';

export function NoResults({
  message = 'Try fewer words, or only the first letters of the name.',
}: {
  message?: string;
}) {
  return <Prompt icon={SearchX} title="Nothing found" message={message} />;
}
