import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './photo/photoLayout';

/** Returns a view's size, null until it is measured, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }
  return [size, measure];
}
