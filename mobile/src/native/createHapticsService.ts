import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../services/HapticsService';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function createHapticsService(): HapticsService {
  return { trigger: (kind) => trigger(FEEDBACK_TYPES[kind]) };
}
