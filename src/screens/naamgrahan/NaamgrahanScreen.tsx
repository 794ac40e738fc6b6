import { ListRow } from '../../components/molecules/ListRow';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { formatRecitedName } from '../../features/naamgrahan/naamgrahanText';
import { useNaamgrahan } from '../../hooks/useNaamgrahan';
import { useTranslator } from '../../i18n/useTranslator';
import { StackScreen } from '../shared/StackScreen';

export function NaamgrahanScreen() {
  const t = useTranslator();
  const entries = useNaamgrahan();
  return (
    <StackScreen title={t('naamgrahan.title')}>
      <ScrollContent>
        {entries.map(entry => (
          <ListRow key={entry.id} title={formatRecitedName(entry, t)} />
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
