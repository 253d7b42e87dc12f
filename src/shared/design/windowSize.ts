import { createContext, useContext } from 'react';
import { spacing, TOUCH_TARGET_SIZE } from './tokens';

export type WindowSize = 'narrow' | 'compact' | 'medium' | 'expanded' | 'large';

export function getWindowSize({
  width,
  fontScale,
}: {
  width: number;
  fontScale: number;
}): WindowSize {
  if (width < 768) {
    return width / fontScale < 350 ? 'narrow' : 'compact';
  }
  if (width < 1024) {
    return 'medium';
  }
  return width < 1280 ? 'expanded' : 'large';
}

export const WindowSizeContext = createContext<WindowSize>('compact');

export function useWindowSize() {
  const windowSize = useContext(WindowSizeContext);
  const isNarrow = windowSize === 'narrow';
  const isWide = !isNarrow && windowSize !== 'compact';
  const isDesktop = isWide && windowSize !== 'medium';
  return {
    /** A small phone, or a larger one with large text: rows omit their decoration. */
    isNarrow,
    /** From 768 px: a sidebar, tables and centred dialogs. */
    isWide,
    /** From 1024 px: sidebar labels and two-column pages. */
    isDesktop,
    /** From 1280 px: every table column. */
    isLarge: windowSize === 'large',
    gutter: isWide ? spacing.xxl : spacing.lg,
    controlHeight: isDesktop ? 40 : TOUCH_TARGET_SIZE,
  };
}
