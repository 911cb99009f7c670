export interface Haptics {
  playFeedback: (kind: 'success' | 'selection') => void;
}
