export type HapticEffect = 'selection' | 'light' | 'medium' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
