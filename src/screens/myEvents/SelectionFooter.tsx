import BellPlus from 'lucide-react-native/icons/bell-plus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Row';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { Dialog } from '../../components/organisms/Dialog';
import { Sheet } from '../../components/organisms/Sheet';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { useBulkActions, type Addition } from './useBulkActions';
import type { Selection } from './useSelection';

const ADDITION_ICONS = { rojBirthdays: CalendarPlus, reminders: BellPlus };

function AdditionRow({ addition: { id, events }, onPress }: { addition: Addition; onPress(): void }) {
  const t = useTranslator();
  return events.length === 0 ? (
    <Notice message={t(`myEvents.${id}.notApplicable`)} />
  ) : (
    <ListRow
      icon={ADDITION_ICONS[id]}
      title={t(`myEvents.${id}.title`)}
      subtitle={t(`myEvents.${id}.scope`, { count: events.length })}
      onPress={onPress}
    />
  );
}

export function SelectionFooter({ selection: { selectedEvents, endSelection } }: { selection: Selection }) {
  const t = useTranslator();
  const showToast = useToast();
  const { additions, applyAddition, deleteEvents } = useBulkActions(selectedEvents);
  const [overlay, setOverlay] = useState<'additions' | 'deletion' | null>(null);
  const [isWriting, setIsWriting] = useState(false);
  const count = selectedEvents.length;
  const isDisabled = count === 0 || isWriting;
  const closeOverlay = () => setOverlay(null);

  /** A failed write keeps the selection. */
  function endSelectionAfterWrite(write: Promise<void>): void {
    closeOverlay();
    setIsWriting(true);
    write.then(endSelection, () => {
      setIsWriting(false);
      showToast('myEvents.writeFailed');
    });
  }

  return (
    <Row canWrap>
      <View style={styles.button}>
        <Button
          label={t('myEvents.deletion.open')}
          icon={Trash}
          variant="destructive"
          isDisabled={isDisabled}
          onPress={() => setOverlay('deletion')}
        />
      </View>
      <View style={styles.button}>
        <Button
          label={t('myEvents.additions.open')}
          icon={BellPlus}
          isDisabled={isDisabled}
          onPress={() => setOverlay('additions')}
        />
      </View>
      {overlay === 'additions' && (
        <Sheet title={t('myEvents.additions.title', { count })} onClose={closeOverlay}>
          {additions.map(addition => (
            <AdditionRow
              key={addition.id}
              addition={addition}
              onPress={() => endSelectionAfterWrite(applyAddition(addition))}
            />
          ))}
        </Sheet>
      )}
      {overlay === 'deletion' && (
        <Dialog
          icon={Trash}
          title={t('myEvents.deletion.title', { count })}
          message={t('myEvents.deletion.message', { count })}
          onClose={closeOverlay}
        >
          <Button
            label={t('myEvents.deletion.confirm', { count })}
            variant="destructive"
            onPress={() => endSelectionAfterWrite(deleteEvents())}
          />
          <Button label={t('common.cancel')} variant="text" onPress={closeOverlay} />
        </Dialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
