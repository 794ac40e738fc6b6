import { AppText } from '../../components/atoms/AppText';
import { Section } from '../../components/molecules/Section';
import { getSalgrehRule } from '../../features/festivals/festivalRules';
import { FestivalRow } from '../shared/FestivalRow';
import { FestivalReminderToggle } from '../shared/FestivalReminderToggle';

export function SalgrehSection({ rojIndex }: { rojIndex: number }) {
  const rule = getSalgrehRule(rojIndex);
  const isParab = rule.kind === 'rojEqualsMah';
  return (
    <Section title="Salgreh">
      <AppText color="textSecondary">
        {isParab
          ? 'The Salgreh is the Parab: the day when this Roj falls in its own Mah.'
          : 'This Roj has no Mah of its own, and so no yearly Salgreh. Its day is kept in every Mah.'}
      </AppText>
      {isParab && <FestivalRow rule={rule} />}
      <FestivalReminderToggle
        festivalId={rule.id}
        title={isParab ? 'Remind me of the Salgreh' : 'Remind me every Mah'}
      />
    </Section>
  );
}
