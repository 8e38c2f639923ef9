import { AccessibilityInfo } from 'react-native';
import { sharedValue, useShared } from '../utils/sharedValue';

const reducedMotion = sharedValue(true);
void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotion.set);

export const useReducedMotion = () => useShared(reducedMotion);
