import { Notice } from '../../components/molecules/Notice';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { MAX_SHARED_EVENT_COUNT } from '../../features/family/familyLimits';
import { countSharedEvents, hasStartedSharing } from '../../features/family/sharingDefaults';
import { formatValidationCode } from '../../features/validation/validationText';
import { useEventState } from '../../hooks/useAccount';
import { useFamilyState } from '../../hooks/useFamily';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventForm } from './useEventForm';

/** Appears once the user has answered the checklist of Family. */
export function SharingField({ form: { event, storedEvent, editFields } }: { form: EventForm }) {
  const t = useTranslator();
  const familyState = useFamilyState(state => state);
  const isOffered = useEventState(({ events }) => hasStartedSharing(familyState, events));
  const isListFull = useEventState(({ events }) => countSharedEvents(events) >= MAX_SHARED_EVENT_COUNT);
  if (!isOffered) {
    return null;
  }
  if (!storedEvent?.isShared && isListFull) {
    return <Notice message={formatValidationCode('sharedListFull', t)} />;
  }
  return (
    <SwitchRow
      title={t('family.event.share')}
      subtitle={t('family.event.sharedHint')}
      value={event.isShared}
      onChange={isShared => editFields({ isShared })}
    />
  );
}
