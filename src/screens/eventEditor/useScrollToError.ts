import { useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { EventForm } from './useEventForm';

/** After each Save, scrolls to the view that holds `errorRef`, which must be inside `contentRef`. */
export function useScrollToError({ submitCount, isSubmitting }: EventForm) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const errorRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting && contentRef.current) {
      errorRef.current?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top, animated: !isMotionReduced }),
      );
    }
  }, [submitCount, isSubmitting, isMotionReduced]);

  return { scrollRef, contentRef, errorRef };
}
