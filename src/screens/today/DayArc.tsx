import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { getSunsetMs, listOverlappingGahs, type DaySchedule } from '../../features/times/daySchedule';
import { clipInterval } from '../../features/times/interval';
import { useNowMs } from '../../hooks/useClock';
import { useTheme } from '../../theme/useTheme';
import type { Gah } from '../../types/times';

const WIDTH = 300;
const HEIGHT = 84;
const MARGIN = 12;
const HORIZON_Y = 52;
const DAY_AMPLITUDE = 40;
const NIGHT_AMPLITUDE = 20;
const POINTS_PER_GAH = 16;
/** The fraction of the day that is left undrawn at each end of a Gah. */
const GAP_FRACTION = 0.011;
const ARC_STYLE = { fill: 'none', strokeWidth: 4, strokeLinecap: 'round' } as const;

/** Time runs from sunrise on the left to the next sunrise on the right; the night is below the horizon. */
function computePoint(instantMs: number, schedule: DaySchedule): { x: number; y: number } {
  const { startMs, endMs } = schedule;
  const sunsetMs = getSunsetMs(schedule);
  const getProgress = (fromMs: number, toMs: number) => (instantMs - fromMs) / (toMs - fromMs);
  const altitude =
    instantMs < sunsetMs
      ? DAY_AMPLITUDE * Math.sin(Math.PI * getProgress(startMs, sunsetMs))
      : -NIGHT_AMPLITUDE * Math.sin(Math.PI * getProgress(sunsetMs, endMs));
  return { x: MARGIN + (WIDTH - 2 * MARGIN) * getProgress(startMs, endMs), y: HORIZON_Y - altitude };
}

function buildGahPath(gah: Gah, schedule: DaySchedule): string {
  const { startMs, endMs } = clipInterval(gah, schedule);
  const durationMs = endMs - startMs;
  const gapMs = Math.min(GAP_FRACTION * (schedule.endMs - schedule.startMs), durationMs / 2);
  const stepMs = (durationMs - 2 * gapMs) / (POINTS_PER_GAH - 1);
  return Array.from({ length: POINTS_PER_GAH }, (_, index) => {
    const { x, y } = computePoint(startMs + gapMs + index * stepMs, schedule);
    return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)},${y.toFixed(1)}`;
  }).join('');
}

function Sun({ schedule }: { schedule: DaySchedule }) {
  const { colors } = useTheme();
  const { x, y } = computePoint(useNowMs(), schedule);
  return (
    <>
      <Circle cx={x} cy={y} r={MARGIN} fill={colors.accentFill} opacity={0.3} />
      <Circle cx={x} cy={y} r={7} fill={colors.accentFill} />
    </>
  );
}

/** The sun's path through the five Gahs. `schedule` must not be a polar day. */
export function DayArc({ schedule, currentGah }: { schedule: DaySchedule; currentGah: Gah }) {
  const { colors } = useTheme();
  const otherGahs = listOverlappingGahs(schedule).filter(gah => gah.startMs !== currentGah.startMs);
  return (
    <View aria-hidden style={styles.arc}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Line
          x1={0}
          x2={WIDTH}
          y1={HORIZON_Y}
          y2={HORIZON_Y}
          stroke={colors.onBrandFill}
          strokeDasharray="2 5"
          opacity={0.35}
        />
        <Path
          {...ARC_STYLE}
          d={otherGahs.map(gah => buildGahPath(gah, schedule)).join('')}
          stroke={colors.onBrandFill}
          opacity={0.4}
        />
        <Path {...ARC_STYLE} d={buildGahPath(currentGah, schedule)} stroke={colors.accentFill} />
        <Sun schedule={schedule} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ arc: { flex: 1, aspectRatio: WIDTH / HEIGHT } });
