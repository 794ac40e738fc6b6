import { useState } from 'react';
import { TextField } from '../../components/molecules/TextField';
import { MAX_TITLE_LENGTH } from '../../features/events/eventLimits';
import { findEventCardOccurrence } from '../../features/wishes/cardOccurrence';
import { buildEventCard } from '../../features/wishes/greetingCards';
import { useDeviceDay } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';
import { WishesButton } from '../shared/WishesButton';

/** Offers wishes for a birthday, an anniversary or a Navjote. */
export function EventWishes({ event }: { event: EventContent }) {
  const t = useTranslator();
  const day = useDeviceDay();
  // A title such as "Mum's birthday" is not what its card should say.
  const [editedName, setEditedName] = useState<string | null>(null);
  const name = editedName ?? event.title;
  const occurrence = findEventCardOccurrence(event, day);
  const card = occurrence && buildEventCard(occurrence, name.trim(), t);
  return (
    card && (
      <WishesButton card={card}>
        <TextField
          label={t('festivals.wishes.name')}
          value={name}
          maxLength={MAX_TITLE_LENGTH}
          autoCapitalize="words"
          onChangeText={setEditedName}
        />
      </WishesButton>
    )
  );
}
