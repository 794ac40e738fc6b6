import type { Translator } from '../../i18n/translator';
import type { EventRepeat, EventType } from '../../types/event';

type RepeatText = { label: string; description?: string };
type MessageNames = Partial<Record<EventRepeat, 'bothBirthdays' | 'yearlyBaj' | 'bajAndMonthlyRoj'>>;

/** The repeats that have their own wording for a type of event. */
const MESSAGE_NAMES_BY_TYPE: Partial<Record<EventType, MessageNames>> = {
  birthday: { yearlyGregorianAndParsi: 'bothBirthdays' },
  remembrance: { yearlyParsi: 'yearlyBaj', monthlyRoj: 'bajAndMonthlyRoj' },
};

export function describeRepeat(repeat: EventRepeat, type: EventType, t: Translator): RepeatText {
  if (repeat === 'none') {
    return { label: t('events.doesNotRepeat') };
  }
  const name = MESSAGE_NAMES_BY_TYPE[type]?.[repeat] ?? repeat;
  return { label: t(`events.repeats.${name}.label`), description: t(`events.repeats.${name}.description`) };
}
