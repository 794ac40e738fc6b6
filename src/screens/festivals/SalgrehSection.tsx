import { AppText } from '../../components/atoms/AppText';
import { Section } from '../../components/molecules/Section';
import { getRojCelebration, getSalgrehRule } from '../../features/festivals/festivalRules';
import { useTranslator } from '../../i18n/useTranslator';
import { FestivalRow } from '../shared/FestivalRow';
import { FestivalReminderToggle } from './FestivalReminderToggle';

export function SalgrehSection({ rojIndex }: { rojIndex: number }) {
  const t = useTranslator();
  const rule = getSalgrehRule(rojIndex);
  const isParab = rule.kind === 'rojEqualsMah';
  return (
    <Section title={t('roj.salgreh.title')}>
      <AppText color="textSecondary">{isParab ? t('roj.salgreh.yearly') : t('roj.salgreh.monthly')}</AppText>
      {isParab && <FestivalRow rule={rule} />}
      {isParab && <FestivalReminderToggle festivalId={rule.id} title={t('roj.salgreh.remindYearly')} />}
      <FestivalReminderToggle
        festivalId={getRojCelebration(rojIndex).id}
        title={t('roj.salgreh.remindMonthly')}
      />
    </Section>
  );
}
