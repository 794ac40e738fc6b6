import { Chip } from '../../components/atoms/Chip';
import { Row } from '../../components/atoms/Row';
import { describeFestival } from '../../features/festivals/festivalText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import type { FestivalOccurrence } from '../../types/festival';

/** A day's Agiary day, An-roja and the like. A tap explains the observance. */
export function ObservanceTags({ observances }: { observances: FestivalOccurrence[] }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  if (observances.length === 0) {
    return null;
  }
  return (
    <Row canWrap>
      {observances.map(({ rule }) => (
        <Chip
          key={rule.id}
          label={describeFestival(rule, t).name}
          onPress={() => navigation.navigate('FestivalDetail', { festivalId: rule.id })}
        />
      ))}
    </Row>
  );
}
