import { AppText } from '../../components/atoms/AppText';
import { Section } from '../../components/molecules/Section';
import { findParab, getRojCelebration } from '../../features/festivals/festivalRules';
import { FestivalRow } from '../festivals/FestivalRow';
import { FestivalReminderToggle } from '../notifications/FestivalReminderToggle';

export function SalgrehSection({ rojIndex }: { rojIndex: number }) {
  const parab = findParab(rojIndex);
  return parab ? (
    <Section title="Salgreh">
      <AppText color="textSecondary">
        Its Salgreh is its Parab, the day when the Roj and the Mah share a dedication.
      </AppText>
      <FestivalRow rule={parab} />
      <FestivalReminderToggle festivalId={parab.id} title="Remind me of the Salgreh" />
    </Section>
  ) : (
    <Section title="Salgreh">
      <AppText color="textSecondary">
        No Mah shares the name of this Roj, so it has no yearly date. It is honoured on its own day in every
        Mah.
      </AppText>
      <FestivalReminderToggle festivalId={getRojCelebration(rojIndex).id} title="Remind me every Mah" />
    </Section>
  );
}
