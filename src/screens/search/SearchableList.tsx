import { startTransition, useState } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import { SearchField } from '../../components/molecules/SearchField';
import { ListContent } from '../../components/organisms/ScrollContent';
import { spacing } from '../../theme/metrics';

type Props<Item> = FlatListProps<Item> & {
  label: string;
  autoFocus?: boolean;
  /** The query that `data` answers. The list returns to its top when it changes. */
  query: string;
  /** Receives the trimmed text in a transition, so that rendering the results never delays typing. */
  onQueryChange(query: string): void;
};

/** A search field that stays above a virtualized list. */
export function SearchableList<Item>({ label, autoFocus, query, onQueryChange, ...listProps }: Props<Item>) {
  const [text, setText] = useState('');

  function changeText(nextText: string): void {
    setText(nextText);
    startTransition(() => onQueryChange(nextText.trim()));
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField label={label} query={text} onChange={changeText} autoFocus={autoFocus} />
      </View>
      <ListContent key={query} {...listProps} />
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs } });
