import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, 0 until its first layout, and the onLayout handler that measures it. */
export function useMeasuredWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [
    width,
    ({ nativeEvent }) => setWidth((previous) => Math.floor(nativeEvent.layout.width) || previous),
  ];
}
