import { useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';

/**
 * Reports whether the end of a text is inside a ScrollView's viewport. The
 * measured view must start at the top of the scroll content.
 */
export function useIsTextEndVisible() {
  const [isTextEndVisible, setIsTextEndVisible] = useState(false);
  const metricsRef = useRef({
    viewportHeight: 0,
    scrollOffset: 0,
    textHeight: 0,
  });

  function updateMetrics(changes: Partial<typeof metricsRef.current>) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { viewportHeight, scrollOffset, textHeight } = metricsRef.current;
    setIsTextEndVisible(
      textHeight > 0 && scrollOffset + viewportHeight >= textHeight,
    );
  }

  return {
    isTextEndVisible,
    onViewportLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onTextLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      updateMetrics({ textHeight: nativeEvent.layout.height }),
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      updateMetrics({ scrollOffset: nativeEvent.contentOffset.y }),
  };
}
