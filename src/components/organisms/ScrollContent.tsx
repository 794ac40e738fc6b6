import type { Ref } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type CellRendererProps,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../../theme/metrics';

/** The scrolling body of a screen. */
export function ScrollContent(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

/** Spaces rows with padding, because FlatList renders every row when its window ends in a `gap` between cells. */
function PaddedCell<Item>({ cellKey, index, item, style, ...viewProps }: CellRendererProps<Item>) {
  return <View {...viewProps} style={[style, styles.cell]} />;
}

/** The virtualized body of a screen, for a list of unbounded length. */
export function ListContent<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maxToRenderPerBatch={5}
      windowSize={7}
      contentContainerStyle={[styles.content, styles.list]}
      CellRendererComponent={PaddedCell}
      ListHeaderComponentStyle={styles.cell}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xl,
  },
  list: { gap: 0, paddingTop: 0 },
  cell: { paddingVertical: spacing.xxs },
});
