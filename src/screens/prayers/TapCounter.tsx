import Minus from 'lucide-react-native/icons/minus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { useRuntime } from '../../runtime/RuntimeContext';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

function ProgressDots({ count, targetCount }: { count: number; targetCount: number }) {
  const { colors } = useTheme();
  const backgroundColor = count === targetCount ? colors.onAccentFill : colors.accentFill;
  return (
    <Row style={styles.dots}>
      {Array.from({ length: targetCount }, (_, index) => (
        <View key={index} style={[styles.dot, { backgroundColor }, index >= count && styles.pendingDot]} />
      ))}
    </Row>
  );
}

/** Counts recitations up to `targetCount`. The last one has its own haptic, for a user who is not looking. */
export function TapCounter({ targetCount }: { targetCount: number }) {
  const { haptics } = useRuntime().services;
  const [count, setCount] = useState(0);
  const isComplete = count === targetCount;
  const textColor = isComplete ? 'onAccentFill' : 'onBrandFill';

  function changeCount(nextCount: number) {
    setCount(nextCount);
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
          fill={isComplete ? 'accentFill' : 'brandFill'}
          onPress={isComplete ? undefined : () => changeCount(count + 1)}
          style={styles.card}
        >
          <AppText variant="title" color={textColor}>
            {`${count} of ${targetCount}`}
          </AppText>
          <ProgressDots count={count} targetCount={targetCount} />
          <AppText variant="bodyStrong" color={textColor} maxFontSizeMultiplier={1.3} isCentered>
            {isComplete ? 'Complete' : 'Tap after each one'}
          </AppText>
        </Card>
      </View>
      {isComplete ? (
        <IconButton icon={RotateCcw} label="Start again" onPress={() => changeCount(0)} />
      ) : (
        <IconButton
          icon={Minus}
          label="Undo last tap"
          isDisabled={count === 0}
          onPress={() => changeCount(count - 1)}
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
