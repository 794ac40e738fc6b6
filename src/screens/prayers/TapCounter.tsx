import Minus from 'lucide-react-native/icons/minus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

function ProgressDots({ tapCount, targetCount }: { tapCount: number; targetCount: number }) {
  const { colors } = useTheme();
  const backgroundColor = tapCount === targetCount ? colors.onAccentFill : colors.accentFill;
  return (
    <Row style={styles.dots}>
      {Array.from({ length: targetCount }, (_, index) => (
        <View key={index} style={[styles.dot, { backgroundColor }, index >= tapCount && styles.pendingDot]} />
      ))}
    </Row>
  );
}

/** Counts recitations up to `targetCount`. The last one has its own haptic, for a user who is not looking. */
export function TapCounter({ targetCount }: { targetCount: number }) {
  const t = useTranslator();
  const { haptics } = useRuntime().services;
  const [tapCount, setTapCount] = useState(0);
  const isComplete = tapCount === targetCount;
  const textColor = isComplete ? 'onAccentFill' : 'onBrandFill';

  function changeCount(nextCount: number) {
    setTapCount(nextCount);
    if (nextCount === targetCount) {
      haptics.playSuccess();
    } else {
      haptics.playSelection();
    }
  }

  return (
    <Row>
      <View aria-live="polite" style={styles.counter}>
        <Card
          isRepeatable
          fill={isComplete ? 'accentFill' : 'brandFill'}
          onPress={isComplete ? undefined : () => changeCount(tapCount + 1)}
          style={styles.card}
        >
          <AppText variant="title" color={textColor}>
            {t('prayers.counter.progress', { tapCount, targetCount })}
          </AppText>
          <ProgressDots tapCount={tapCount} targetCount={targetCount} />
          <AppText variant="bodyStrong" color={textColor} maxFontSizeMultiplier={1.3} isCentered>
            {isComplete ? t('prayers.counter.complete') : t('prayers.counter.instruction')}
          </AppText>
        </Card>
      </View>
      {isComplete ? (
        <IconButton icon={RotateCcw} label={t('prayers.counter.reset')} onPress={() => changeCount(0)} />
      ) : (
        <IconButton
          isRepeatable
          icon={Minus}
          label={t('prayers.counter.undo')}
          isDisabled={tapCount === 0}
          onPress={() => changeCount(tapCount - 1)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: { flex: 1 },
  card: { alignItems: 'center', borderRadius: radius.lg },
  dots: { alignSelf: 'stretch', justifyContent: 'center', gap: spacing.xxs },
  dot: { flex: 1, maxWidth: 10, height: 10, borderRadius: radius.pill },
  pendingDot: { opacity: 0.3 },
});
