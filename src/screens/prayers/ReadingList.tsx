import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { createContext, use, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type CellRendererProps,
  type LayoutChangeEvent,
  type ViewToken,
} from 'react-native';
import { Button } from '../../components/atoms/Button';
import type { ReadingRow } from '../../features/prayers/reading';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { usePrayerFontSize } from './ReaderText';
import { ReadingRowView } from './ReadingRowView';
import { READING_PADDING } from './VerseLine';

/** `rowKey` is the key of the top row on the screen. */
export type ReadingPosition = { rowKey: string | undefined; isAtEnd: boolean };

type Props = {
  rows: ReadingRow[];
  /** The index of the row that starts at the top of the screen. Only its first value is used. */
  initialIndex: number;
  header?: ReactElement;
  footer?: ReactElement;
  /** Must keep its identity, because FlatList reads its viewability callback once. */
  onPositionChange(position: ReadingPosition): void;
  /** Must mount a new list at `rowIndex`. */
  onJump(rowIndex: number): void;
};

/** The rows before `initialIndex` to which the user can scroll back without a press. */
const LEADING_ROW_COUNT = 40;

/** The rows by which "Show earlier lines" moves back, so that its effect is visible. */
const STEP_BACK_ROW_COUNT = 3;

/** A row is at least this many times as tall as the font size. */
const MIN_ROW_HEIGHT_EM = 1.9;

/** The rows for which the first screen has no room when it shows a `header`. */
const HEADER_ROW_COUNT = 4;

/** `minimumViewTime` skips the rows that are only visible before the first scroll to `initialIndex`. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 40, minimumViewTime: 150 };

const CellLayoutContext = createContext<(index: number, event: LayoutChangeEvent) => void>(() => {});

function ReportingCell({ cellKey, index, item, onLayout, ...viewProps }: CellRendererProps<ReadingRow>) {
  const reportLayout = use(CellLayoutContext);
  function handleLayout(event: LayoutChangeEvent): void {
    onLayout?.(event);
    reportLayout(index, event);
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}

/**
 * A virtualized reading. FlatList cannot scroll to a row that it has not measured, so the list begins shortly
 * before `initialIndex`, and the cost of opening it is the same at every position.
 */
export function ReadingList({ rows, initialIndex, header, footer, onPositionChange, onJump }: Props) {
  const t = useTranslator();
  const listRef = useRef<FlatList<ReadingRow>>(null);
  const screenRowCount = Math.ceil(useWindowDimensions().height / (usePrayerFontSize() * MIN_ROW_HEIGHT_EM));
  const [anchorIndex] = useState(initialIndex);
  const [isPositioned, setIsPositioned] = useState(anchorIndex === 0);
  const leadingRowCount = Math.min(anchorIndex, LEADING_ROW_COUNT);
  const firstIndex = anchorIndex - leadingRowCount;
  const headerRowCount = header && anchorIndex === 0 ? HEADER_ROW_COUNT : 0;

  function scrollToAnchor(index: number, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen may have no layout yet.
    if (!isPositioned && index === leadingRowCount && layout.height > 0) {
      listRef.current?.scrollToOffset({ offset: layout.y, animated: false });
      setIsPositioned(true);
    }
  }

  function reportPosition({ viewableItems }: { viewableItems: ViewToken<ReadingRow>[] }): void {
    const [topRow] = viewableItems;
    if (topRow) {
      onPositionChange({
        rowKey: topRow.key,
        isAtEnd: viewableItems.some(({ item }) => item.kind === 'end'),
      });
    }
  }

  const earlierLinesButton = (
    <Button
      variant="secondary"
      icon={ArrowUp}
      label={t('prayers.reader.earlierLines')}
      onPress={() => onJump(Math.max(0, firstIndex - STEP_BACK_ROW_COUNT))}
    />
  );
  return (
    <CellLayoutContext value={scrollToAnchor}>
      <FlatList
        ref={listRef}
        tabIndex={0}
        data={rows.slice(firstIndex)}
        renderItem={({ item }) => <ReadingRowView row={item} />}
        CellRendererComponent={ReportingCell}
        initialNumToRender={leadingRowCount + Math.max(1, screenRowCount - headerRowCount)}
        windowSize={5}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={reportPosition}
        ListHeaderComponent={firstIndex > 0 ? earlierLinesButton : header}
        ListFooterComponent={footer}
        style={!isPositioned && styles.hidden}
        contentContainerStyle={styles.content}
      />
    </CellLayoutContext>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  content: { paddingHorizontal: READING_PADDING, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
