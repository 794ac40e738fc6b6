import { FlexWidget } from 'react-native-android-widget';
import { buildLink } from '../features/links/appLinks';
import type { EventRow, WidgetLabels } from '../features/widgets/widgetSnapshot';
import { spacing } from '../theme/metrics';
import { MessageWidget } from './MessageWidget';
import { WidgetCard } from './WidgetCard';
import type { WidgetLayout } from './widgetLayout';
import { WidgetLink } from './WidgetLink';
import { WidgetText } from './WidgetText';

type Props = { layout: WidgetLayout; rows: EventRow[]; labels: WidgetLabels };

const SMALL_ROW_COUNT = 2;
const DATE_COLUMN_WIDTH = 88;

function EventTile({ layout, row }: { layout: WidgetLayout; row: EventRow }) {
  const { colors, isMedium, scale } = layout;
  return (
    <WidgetLink
      link={row.link}
      labelParts={[row.title, row.detailText, row.dateText]}
      style={{
        ...(isMedium ? { flexDirection: 'row', alignItems: 'center' } : { justifyContent: 'center' }),
        flex: 1,
        width: 'match_parent',
        height: 0,
        paddingHorizontal: (isMedium ? spacing.sm : spacing.xs) * scale,
        borderRadius: spacing.md,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget
        style={
          isMedium
            ? { width: DATE_COLUMN_WIDTH * scale, paddingRight: spacing.xs * scale }
            : { width: 'match_parent' }
        }
      >
        <WidgetText layout={layout} text={row.dateText} variant="label" color="personalEvent" />
      </FlexWidget>
      <FlexWidget style={isMedium ? { flex: 1, width: 0 } : { width: 'match_parent' }}>
        <WidgetText layout={layout} text={row.title} variant="title" color="text" isTruncated />
        <WidgetText
          layout={layout}
          text={row.detailText}
          variant="detail"
          color="textSecondary"
          isTruncated
        />
      </FlexWidget>
    </WidgetLink>
  );
}

export function EventsWidget({ layout, rows, labels }: Props) {
  const link = buildLink({ screen: 'agenda' });
  if (rows.length === 0) {
    return <MessageWidget layout={layout} {...labels.noEvents} link={link} />;
  }
  const visibleRows = layout.isMedium ? rows : rows.slice(0, SMALL_ROW_COUNT);
  return (
    <WidgetCard
      layout={layout}
      link={link}
      labelParts={[labels.upcomingEvents]}
      style={{ padding: spacing.xs * layout.scale, flexGap: spacing.xxs * layout.scale }}
    >
      {visibleRows.map((row, index) => (
        <EventTile key={index} layout={layout} row={row} />
      ))}
    </WidgetCard>
  );
}
