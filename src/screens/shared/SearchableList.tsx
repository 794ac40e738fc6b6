import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import { SearchField } from '../../components/molecules/SearchField';
import { ListContent } from '../../components/organisms/ScrollContent';
import { spacing } from '../../theme/metrics';

/** The index is built after the first frames of a focused field, while the keyboard opens. */
const INDEX_BUILD_DELAY_MS = 150;

/** The height of a one-line `ListRow` with its spacing. */
const MIN_ROW_HEIGHT = 68;

type Props<Item> = FlatListProps<Item> & {
  label: string;
  autoFocus?: boolean;
  /** Builds what the first keystroke would otherwise have to wait for. */
  buildIndex?(): void;
  /** Receives the trimmed text in a transition, so that rendering the results never delays typing. */
  onQueryChange(query: string): void;
  /** Receives the text at once, for an action that may be pressed before that transition commits. */
  onTextChange?(text: string): void;
};

/** A search field that stays above a virtualized list. */
export function SearchableList<Item>({
  label,
  autoFocus,
  buildIndex,
  onQueryChange,
  onTextChange,
  ...listProps
}: Props<Item>) {
  const [text, setText] = useState('');
  const [listKey, setListKey] = useState(0);
  const [wasFocused, setWasFocused] = useState(autoFocus);
  const [visibleRowCount, setVisibleRowCount] = useState<number>();
  const [hasScrolled, setHasScrolled] = useState(false);

  useEffect(() => {
    if (!wasFocused || !buildIndex) {
      return undefined;
    }
    const timerId = setTimeout(buildIndex, INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [wasFocused, buildIndex]);

  function changeText(nextText: string): void {
    setText(nextText);
    onTextChange?.(nextText);
    startTransition(() => {
      onQueryChange(nextText.trim());
      // A new key shows the new results from their top. An unscrolled list keeps its rows, which is faster.
      if (hasScrolled) {
        setHasScrolled(false);
        setListKey(key => key + 1);
      }
    });
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField
          label={label}
          query={text}
          onChange={changeText}
          onFocus={() => setWasFocused(true)}
          autoFocus={autoFocus}
        />
      </View>
      {/* A list that mounts empty adds its first rows in slow batches, so it is mounted again with them. */}
      <ListContent
        key={listProps.data?.length ? listKey : 'empty'}
        // Every keystroke renders the whole window, so it is kept short until the user scrolls.
        windowSize={hasScrolled ? 5 : 2.5}
        // The keyboard leaves room for about half of FlatList's default of 10 rows.
        initialNumToRender={visibleRowCount}
        onLayout={({ nativeEvent }) =>
          setVisibleRowCount(Math.ceil(nativeEvent.layout.height / MIN_ROW_HEIGHT))
        }
        onScroll={() => setHasScrolled(true)}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs } });
