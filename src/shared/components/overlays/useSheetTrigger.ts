import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { useWindowSize } from '../../design/windowSize';
import type { Anchor } from './Sheet';

/** Tracks a `Sheet` that opens below its trigger on wide screens. `sheetProps` is null while closed. */
export function useSheetTrigger() {
  const { isWide } = useWindowSize();
  const triggerRef = useRef<View>(null);
  const [placement, setPlacement] = useState<{ anchor?: Anchor } | null>(null);

  function openSheet() {
    if (isWide) {
      triggerRef.current?.measureInWindow((left, top, _width, height) =>
        setPlacement({ anchor: { left, top: top + height } }),
      );
    } else {
      setPlacement({});
    }
  }

  const sheetProps = placement && { ...placement, onClose: () => setPlacement(null) };
  return { triggerRef, openSheet, sheetProps };
}
