import { createContext, useContext } from 'react';
import { spacing, TOUCH_TARGET_SIZE } from './tokens';

export type WindowSize = 'compact' | 'medium' | 'expanded' | 'large';

export function getWindowSize(width: number): WindowSize {
  if (width < 768) {
    return 'compact';
  }
  if (width < 1024) {
    return 'medium';
  }
  return width < 1280 ? 'expanded' : 'large';
}

export const WindowSizeContext = createContext<WindowSize>('compact');

export function useWindowSize() {
  const windowSize = useContext(WindowSizeContext);
  const isWide = windowSize !== 'compact';
  const isDesktop = isWide && windowSize !== 'medium';
  return {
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
