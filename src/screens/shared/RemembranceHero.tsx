import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { VASE } from '../../assets/artwork/vase';
import { Artwork } from '../../components/atoms/Artwork';
import { Row } from '../../components/atoms/Row';
import { HeroCard } from '../../components/organisms/HeroCard';
import { spacing } from '../../theme/metrics';

/** Below this screen width, divided by the system text scale, the text needs the whole card. */
const MIN_WIDTH_FOR_ARTWORK = 350;

/** A hero card with its lines of text beside a vase of flowers. */
export function RemembranceHero({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <HeroCard gahId="aiwisruthrem" mood="solemn">
      <Row>
        <View style={styles.text}>{children}</View>
        {width / fontScale >= MIN_WIDTH_FOR_ARTWORK && <Artwork drawing={VASE} style={styles.vase} />}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
  vase: { width: '24%', maxWidth: 96 },
});
