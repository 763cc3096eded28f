import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useIsMotionReduced = create<boolean>((setIsMotionReduced) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => setIsMotionReduced(isEnabled));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) => setIsMotionReduced(isEnabled));
  return true;
});
