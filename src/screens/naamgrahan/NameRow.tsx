import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo } from 'react';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { ListRow } from '../../components/molecules/ListRow';
import { moveEntry } from '../../features/naamgrahan/naamgrahanEdits';
import { formatRecitedName } from '../../features/naamgrahan/naamgrahanText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import type { NaamgrahanEntry } from '../../types/naamgrahan';
import { useUpdateNaamgrahan } from './useUpdateNaamgrahan';

type Props = { entry: NaamgrahanEntry; index: number; isLast: boolean; isOrdering: boolean };

export const NameRow = memo(function NameRow({ entry, index, isLast, isOrdering }: Props) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const updateNaamgrahan = useUpdateNaamgrahan();
  const name = formatRecitedName(entry, t);
  const title = t('naamgrahan.numberedName', { number: index + 1, name });
  if (!isOrdering) {
    return <ListRow title={title} onPress={() => navigate('NaamgrahanEditor', { entryId: entry.id })} />;
  }
  const moveName = (offset: -1 | 1) => void updateNaamgrahan(entries => moveEntry(entries, entry.id, offset));
  return (
    <ListRow
      title={title}
      status={
        <Row>
          <IconButton
            icon={ArrowUp}
            label={t('naamgrahan.order.moveUp', { name })}
            isDisabled={index === 0}
            onPress={() => moveName(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('naamgrahan.order.moveDown', { name })}
            isDisabled={isLast}
            onPress={() => moveName(1)}
          />
        </Row>
      }
    />
  );
});
