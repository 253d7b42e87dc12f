import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { spacing } from '../design/tokens';

/** Scrolls to the direct children of a `PageScrollView`, which report their layout by index. */
export function useSectionScrolling() {
  const scrollViewRef = useRef<ScrollView>(null);
  // Heights, because browsers do not report a section that only moved.
  const sectionHeights = useRef<number[]>([]);

  function createLayoutHandler(sectionIndex: number) {
    return (event: LayoutChangeEvent) => {
      sectionHeights.current[sectionIndex] = event.nativeEvent.layout.height;
    };
  }

  function scrollToSection(sectionIndex: number) {
    const y = sectionHeights.current
      .slice(0, sectionIndex)
      .reduce((offset, height) => offset + height + spacing.lg, 0);
    scrollViewRef.current?.scrollTo({ y });
  }

  return { scrollViewRef, createLayoutHandler, scrollToSection };
}
