import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns the system's reduce-motion setting. */
export function useIsReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    const updateValue = (value: boolean) => {
      if (value !== isReduced) {
        setIsReduced(value);
      }
    };
    void AccessibilityInfo.isReduceMotionEnabled().then(updateValue);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      updateValue,
    );
    return () => subscription.remove();
  }, [isReduced]);

  return isReduced;
}
