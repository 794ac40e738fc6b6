import { useCallback, useEffect, useRef } from 'react';
import type { ScrollView, TextInput, View } from 'react-native';
import { useIsMotionReduced } from '../../theme/useIsMotionReduced';
import type { SubmittableEventForm } from './useEventForm';

/** After each Save, scrolls to the view that holds `errorRef`. It and `notesRef` must be inside `contentRef`. */
export function useFormScroll({ submitCount, isSubmitting }: SubmittableEventForm) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const errorRef = useRef<View>(null);
  const notesRef = useRef<TextInput>(null);
  const isMotionReduced = useIsMotionReduced();

  const scrollToView = useCallback(
    (view: View | TextInput | null) => {
      if (view && contentRef.current) {
        view.measureLayout(contentRef.current, (_left, top) =>
          scrollRef.current?.scrollTo({ y: top, animated: !isMotionReduced }),
        );
      }
    },
    [isMotionReduced],
  );

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      scrollToView(errorRef.current);
    }
  }, [submitCount, isSubmitting, scrollToView]);

  /** iOS does not scroll to a multiline input when the keyboard shrinks its scroll view. */
  function revealFocusedNotes(): void {
    if (notesRef.current?.isFocused()) {
      scrollToView(notesRef.current);
    }
  }

  return { scrollRef, contentRef, errorRef, notesRef, revealFocusedNotes };
}
