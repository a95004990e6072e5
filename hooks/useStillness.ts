import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** True when the system asks for reduced motion. One listener serves every control. */
export const useStillness = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isStill) => set(isStill));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isStill) => set(isStill));
  return false;
});
