import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** `revealRow` scrolls to the view that holds `rowRef`, which must be inside `contentRef`, on its first call only. */
export function useInitialScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const rowRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);

  function revealRow(): void {
    if (hasScrolledRef.current || !contentRef.current) {
      return;
    }
    hasScrolledRef.current = true;
    rowRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) =>
      // The row or heading above it stays in view.
      scrollRef.current?.scrollTo({ y: top - height, animated: false }),
    );
  }

  return { scrollRef, contentRef, rowRef, revealRow };
}
