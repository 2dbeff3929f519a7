export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface HapticsService {
  playFeedback(kind: HapticKind): void;
}
