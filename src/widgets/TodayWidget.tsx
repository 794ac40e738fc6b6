import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import { LAMP_SVG } from '../assets/lampArtwork';
import { buildLink } from '../features/links/appLinks';
import { joinDetails } from '../features/text';
import type { TodayEntry, WidgetLabels } from '../features/widgets/widgetSnapshot';
import { spacing } from '../theme/metrics';
import { WidgetCard } from './WidgetCard';
import type { WidgetLayout } from './widgetLayout';
import { WidgetLink } from './WidgetLink';
import { WidgetText } from './WidgetText';

type Props = { layout: WidgetLayout; entry: TodayEntry; labels: WidgetLabels };

const GAH_PANEL_WIDTH = 116;
const LAMP_SIZE = 80;
const MAX_DISPLAY_NAME_LENGTH = 10;

function DateColumn({ layout, entry }: Omit<Props, 'labels'>) {
  // The small size has one line for a note. Before sunrise, it explains why the Roj is still yesterday's.
  const festivalText = layout.isMedium || entry.nextDayText === null ? entry.festivalText : null;
  const nameVariant = entry.dayName.length > MAX_DISPLAY_NAME_LENGTH ? 'heading' : 'display';
  return (
    <FlexWidget
      style={
        layout.isMedium
          ? { flex: 1, width: 0, paddingLeft: spacing.xxs, paddingRight: spacing.xs }
          : { width: 'match_parent' }
      }
    >
      <WidgetText layout={layout} text={entry.dateText} variant="label" color="textSecondary" />
      <WidgetText layout={layout} text={entry.dayName} variant={nameVariant} color="brand" />
      <WidgetText layout={layout} text={entry.mahText} variant="title" color="text" />
      <WidgetText
        layout={layout}
        text={joinDetails(entry.yearText, entry.cityName)}
        variant="detail"
        color="textSecondary"
        isTruncated
      />
      {festivalText && (
        <WidgetText layout={layout} text={festivalText} variant="label" color="accent" isTruncated />
      )}
      {entry.nextDayText && (
        <WidgetText layout={layout} text={entry.nextDayText} variant="label" color="brand" />
      )}
    </FlexWidget>
  );
}

function GahPanel({ layout, entry, labels }: Props) {
  const { colors, isMedium, scale } = layout;
  return (
    <WidgetLink
      link={buildLink({ screen: 'times' })}
      labelParts={[labels.gah, entry.gahName, entry.gahDetailText]}
      style={{
        width: isMedium ? GAH_PANEL_WIDTH * scale : 'match_parent',
        height: isMedium ? 'match_parent' : 'wrap_content',
        justifyContent: 'center',
        paddingHorizontal: spacing.xs * scale,
        paddingVertical: spacing.xxs * scale,
        borderRadius: spacing.md,
        backgroundColor: colors.brandFill,
      }}
    >
      {isMedium && <SvgWidget svg={LAMP_SVG} style={{ width: 'match_parent', height: LAMP_SIZE * scale }} />}
      <WidgetText layout={layout} text={entry.gahName} variant="title" color="accentFill" isCentered />
      <WidgetText
        layout={layout}
        text={entry.gahDetailText}
        variant="detail"
        color="onBrandFill"
        isCentered
      />
    </WidgetLink>
  );
}

export function TodayWidget({ layout, entry, labels }: Props) {
  return (
    <WidgetCard
      layout={layout}
      link={buildLink({ screen: 'today' })}
      labelParts={[
        entry.dayText,
        entry.mahText,
        entry.yearText,
        entry.festivalText,
        entry.nextDayText,
        entry.dateText,
        entry.cityName,
      ]}
      style={
        layout.isMedium ? { flexDirection: 'row', alignItems: 'center' } : { justifyContent: 'space-between' }
      }
    >
      <DateColumn layout={layout} entry={entry} />
      <GahPanel layout={layout} entry={entry} labels={labels} />
    </WidgetCard>
  );
}
