import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactHeavy',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const nativeHaptics: HapticsService = {
  playFeedback: kind => trigger(FEEDBACK_TYPES[kind]),
};
