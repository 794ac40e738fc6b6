import { View } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';
import { formatDate } from '../../features/calendar/dateFormat';
import { getWeekdayIndex, listDates } from '../../features/calendar/isoDate';
import { DAYS_PER_WEEK, getPageRange } from '../../features/calendarPage/pageRange';
import { useTranslator } from '../../i18n/useTranslator';
import { COLORS_BY_SCHEME } from '../../theme/colors';
import { getTextStyle, typography } from '../../theme/typography';
import type { IsoDate } from '../../types/calendar';

const WIDTH = 114;
const HEIGHT = 150;
const MARGIN = 8;
const CELL_WIDTH = (WIDTH - 2 * MARGIN) / DAYS_PER_WEEK;
const CELL_HEIGHT = 17;
const FIRST_BASELINE_Y = 55;

/** A sketch of the printed page for the month of `date`. Paper is white in either theme. */
export function PageThumbnail({ date }: { date: IsoDate }) {
  const t = useTranslator();
  const colors = COLORS_BY_SCHEME.light;
  const range = getPageRange(date, 'month');
  const firstCellIndex = getWeekdayIndex(range.startDate);
  const title = formatDate(date, 'monthAndYear', t);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} rx={4} fill={colors.surfaceRaised} />
        <Line
          x1={MARGIN + 1}
          x2={WIDTH - MARGIN}
          y1={10}
          y2={10}
          stroke={colors.accentFill}
          strokeWidth={5}
          strokeLinecap="round"
          strokeDasharray="0.1 5.9"
        />
        <Text
          x={MARGIN}
          y={30}
          fontFamily={getTextStyle('title', title).fontFamily}
          fontSize={12}
          fill={colors.brand}
        >
          {title}
        </Text>
        <Rect x={MARGIN} y={36} width={WIDTH - 2 * MARGIN} height={5} rx={2} fill={colors.brandFill} />
        {listDates(range).map((cellDate, index) => (
          <Text
            key={cellDate}
            x={MARGIN + (getWeekdayIndex(cellDate) + 0.5) * CELL_WIDTH}
            y={FIRST_BASELINE_Y + Math.floor((firstCellIndex + index) / DAYS_PER_WEEK) * CELL_HEIGHT}
            textAnchor="middle"
            fontFamily={typography.title.fontFamily}
            fontSize={7.5}
            fill={colors.text}
          >
            {index + 1}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
