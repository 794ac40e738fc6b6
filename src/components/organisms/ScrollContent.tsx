import type { Ref } from 'react';
import { FlatList, ScrollView, StyleSheet, type FlatListProps, type ScrollViewProps } from 'react-native';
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

/** The virtualized body of a screen, for a list of unbounded length. */
export function ListContent<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"

      maxToRenderPerBatch={5}
      windowSize={7}
      contentContainerStyle={[styles.content, styles.list]}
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
  list: { gap: spacing.xs },
});
