import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Chevron } from '../../components/atoms/Chevron';
import { Row } from '../../components/atoms/Row';
import { Touchable } from '../../components/atoms/Touchable';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import type { AgendaFilter } from '../../features/agenda/agendaRows';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing } from '../../theme/metrics';
import { SyncNotices } from '../shared/SyncNotices';

const FILTERS: AgendaFilter[] = ['all', 'festivals', 'mine'];

const LINKS = [
  { route: 'Festivals', labelKey: 'agenda.allFestivals', fill: 'accentCard', color: 'onAccentCard' },
  { route: 'MyEvents', labelKey: 'myEvents.title', fill: 'surfaceRaised', color: 'personalEvent' },
] as const;

type Props = { filter: AgendaFilter; onChangeFilter(filter: AgendaFilter): void };

export function AgendaHeader({ filter, onChangeFilter }: Props) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" color="brand">
        {t('agenda.title')}
      </AppText>
      <Row canWrap>
        {LINKS.map(({ route, labelKey, fill, color }) => (
          <Touchable key={route} fill={fill} onPress={() => navigate(route)} style={styles.link}>
            <AppText variant="secondaryStrong" color={color} style={styles.label}>
              {t(labelKey)}
            </AppText>
            <Chevron color={color} />
          </Touchable>
        ))}
      </Row>
      <SyncNotices />
      <ChipGroup
        label={t('agenda.filterLabel')}
        options={FILTERS.map(value => ({ value, label: t(`agenda.filters.${value}`) }))}
        value={filter}
        onChange={onChangeFilter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  link: {
    minHeight: 56,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
