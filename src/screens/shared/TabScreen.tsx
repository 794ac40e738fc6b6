import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { ScreenFrame } from '../../components/organisms/ScreenFrame';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { CityButton } from './CityButton';

/** The frame of a tab: the city and Search above a ScrollContent or a ListContent. */
export function TabScreen({ actions, children }: { actions?: ReactNode; children: ReactNode }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame isAboveTabBar>
      <Row style={styles.header}>
        <CityButton />
        <Row>
          {actions}
          <IconButton icon={Search} label={t('search.title')} onPress={() => navigation.navigate('Search')} />
        </Row>
      </Row>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
